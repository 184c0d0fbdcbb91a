import { enqueueJobs } from '../../core/jobs.js';
import { acquireLock } from '../../core/locks.js';
import { offloadToThread } from '../../core/threadPool.js';
import { discoverProductPages, prioritizeProductPages } from '../../observations/productPages.js';
import { findDueHosts } from '../../observations/targetQueue.js';
import { syncConfiguredTargets } from '../../observations/targets.js';
import { buildHostJob } from './observeHost.js';

/**
 * Brings the targets up to date and queues a job for each host that has one due. The due times
 * are all the state there is, so this also resumes after a killed worker or a missed day.
 */
export function planObservations(context) {
  return context.db.runTransaction(async (transaction) => {
    await acquireLock(context, 'observation-planning', transaction);
    await syncConfiguredTargets(context, transaction);
    await discoverProductPages(context, transaction);
    await prioritizeProductPages(context, transaction);

    const hosts = await findDueHosts(context, transaction);
    await enqueueJobs(context, hosts.map(buildHostJob), transaction);
  });
}

export const planObservationsInThread = offloadToThread(import.meta.url, planObservations);
