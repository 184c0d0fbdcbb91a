import { toKoreanDay } from '@salgak/common/koreanTime';
import { pick } from 'es-toolkit';
import { enqueueJob } from '../src/core/jobs.js';
import { createApiClient } from './api.js';
import { runPendingJobs } from './jobs.js';

export function createCode({ db, clock }, fields = {}) {
  return db.DiscountCode.create({
    kind: 'travel',
    site: '아고다',
    siteUrl: 'https://www.agoda.com/ko-kr/',
    code: 'JAPAN8',
    benefit: '일본 호텔 8% 할인',
    lastCheckedAt: toKoreanDay(clock.now()),
    sourceType: 'moderator',
    ...fields,
  });
}

export async function listCodes(context, query = {}) {
  const { body } = await createApiClient(context).get('/codes').query(query).expect(200);
  return body.items;
}

/** Runs the scheduled job and the page checks that it finds due. */
export async function runCodeRefresh(context) {
  await enqueueJob(context, { name: 'refresh_codes' });
  await runPendingJobs(context, { pools: ['maintenance', 'observations'] });
}

/** Advances the clock, runs the refresh, and returns the check's outcome for the first code. */
export async function refreshCodeAfter(context, duration) {
  context.clock.advance(duration);
  await runCodeRefresh(context);
  const [code] = await listCodes(context);
  return pick(code, ['valid', 'lastCheckedAt']);
}
