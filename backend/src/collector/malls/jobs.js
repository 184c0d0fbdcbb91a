import { deleteExpiredRows } from '../../observations/deleteExpiredRows.js';
import { observeHost } from './observeHost.js';
import { planObservationsInThread } from './planObservations.js';

/** @type {import('../../core/jobs.js').Job[]} */
export const mallJobs = [
  {
    name: 'plan_observations',
    pool: 'observations',
    cron: '*/5 * * * *',
    run: (context) => planObservationsInThread(context),
  },
  { name: 'observe_host', pool: 'observations', run: observeHost },
  // 03:40 in Korea.
  {
    name: 'delete_expired_observation_rows',
    pool: 'maintenance',
    cron: '40 18 * * *',
    run: deleteExpiredRows,
  },
];
