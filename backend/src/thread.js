import { workerData } from 'piscina';
import { createDatabase } from './core/database.js';
import { defineModels } from './models.js';

const db = createDatabase(workerData.databaseConfig, defineModels);

/** Runs one call of a function that `offloadToThread` has wrapped. */
export default async function runTask({
  moduleUrl,
  exportName,
  parameters,
  config,
  clockOffsetMs,
}) {
  const clock = { now: () => new Date(Date.now() + clockOffsetMs) };
  const taskModule = await import(moduleUrl);
  return taskModule[exportName]({ config, db, clock }, ...parameters);
}
