import { isMainThread } from 'node:worker_threads';
import { offloadToThread } from '../src/core/threadPool.js';

export const offloadTask = (task) => offloadToThread(import.meta.url, task);

export function isOnMainThread() {
  return isMainThread;
}

export function getTime({ clock }) {
  return clock.now();
}

export function selectRows({ db }, sql) {
  return db.select(sql);
}

export function exitThread() {
  process.exit(1);
}
