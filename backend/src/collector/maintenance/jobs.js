import { deleteDeadJobs } from './deleteDeadJobs.js';
import { deleteExpiredCrawlState } from './deleteExpiredCrawlState.js';

/** @type {import('../../core/jobs.js').Job[]} */
export const maintenanceJobs = [
  { name: 'delete_dead_jobs', pool: 'maintenance', cron: '*/10 * * * *', run: deleteDeadJobs },
  // 03:50 in Korea.
  {
    name: 'delete_expired_crawl_state',
    pool: 'maintenance',
    cron: '50 18 * * *',
    run: deleteExpiredCrawlState,
  },
];
