import { enqueueJobs } from '../../core/jobs.js';
import { URGENT_PRIORITY } from '../../core/urgentJobs.js';
import { pollSource } from './pollSource.js';
import { VISIT_POSTS_JOB, visitDuePosts } from './visitDuePosts.js';

const POLL_SOURCE_JOB = 'poll_source';

export function buildPollJob({ board }) {
  return {
    name: POLL_SOURCE_JOB,
    payload: { board },
    jobKey: `${POLL_SOURCE_JOB}:${board}`,
    priority: URGENT_PRIORITY,
    // The next scheduled poll is the retry.
    maxAttempts: 1,
  };
}

/** Adds one job for each active source, so that a slow community delays no other. */
export async function enqueueSourcePolls(context) {
  const sources = await context.db.Source.findAll({ where: { active: true }, raw: true });
  await enqueueJobs(context, sources.map(buildPollJob));
}

/** @type {import('../../core/jobs.js').Job[]} */
export const boardJobs = [
  { name: 'enqueue_source_polls', pool: 'polls', cron: '*/5 * * * *', run: enqueueSourcePolls },
  { name: POLL_SOURCE_JOB, pool: 'polls', run: (context, { board }) => pollSource(context, board) },
  {
    name: VISIT_POSTS_JOB,
    pool: 'visits',
    run: (context, { board }, { abortSignal }) => visitDuePosts(context, board, abortSignal),
  },
];
