import { countBy, keyBy, pick } from 'es-toolkit';
import { enqueueJobs } from '../core/jobs.js';
import { URGENT_PRIORITY } from '../core/urgentJobs.js';
import { findAlertableDeals } from './alertableDeals.js';
import { USERS_PER_TRANSACTION } from './lockUsers.js';
import { findDueWatches, markWatchesChecked } from './watches/checkWatches.js';
import { shouldFireWatch } from './watches/shouldFireWatch.js';

export const DEAL_ALERTS_JOB = 'send_deal_alerts';
export const WATCH_ALERTS_JOB = 'send_watch_alerts';

/** An edit's job carries the version that has been matched already, if there is one. */
function buildDealPayload({ deal, previous }) {
  if (previous?.status !== 'active') return { dealId: deal.id };
  return { dealId: deal.id, matchedVersion: pick(previous, ['searchText', 'price']) };
}

/** Schedules alert matching for new and edited deals. Silent deals add no job. */
export async function enqueueDealAlerts(context, changes, transaction) {
  if (changes.length === 0) return;
  const changesById = keyBy(changes, ({ deal }) => deal.id);
  const deals = await findAlertableDeals(context, { id: Object.keys(changesById) }, transaction);
  const jobs = deals.map((deal) => ({
    name: DEAL_ALERTS_JOB,
    payload: buildDealPayload(changesById[deal.id]),
    priority: URGENT_PRIORITY,
  }));
  await enqueueJobs(context, jobs, transaction);
}

/** Packs products into jobs by their number of firing watches. A product is never split. */
function buildWatchJobs(watchCountsByProductId) {
  const jobs = [];
  let remainingCount = 0;
  for (const [productId, watchCount] of Object.entries(watchCountsByProductId)) {
    if (watchCount > remainingCount) {
      jobs.push({ name: WATCH_ALERTS_JOB, payload: { productIds: [] } });
      remainingCount = USERS_PER_TRANSACTION;
    }
    jobs.at(-1).payload.productIds.push(productId);
    remainingCount -= watchCount;
  }
  return jobs;
}

/**
 * Schedules a check of each product whose new `currentLowest` would fire a watch. Most price changes
 * fire none, and their watches are marked as checked at once.
 */
export async function enqueueWatchChecks(context, productIds, transaction) {
  if (productIds.length === 0) return;
  const watches = await findDueWatches(context, productIds, transaction);
  const firingWatches = watches.filter((watch) => shouldFireWatch(watch, watch.currentLowest));
  const firingCounts = countBy(firingWatches, (watch) => watch.productId);

  const otherWatches = watches.filter((watch) => !(watch.productId in firingCounts));
  await markWatchesChecked(context, otherWatches, transaction);
  await enqueueJobs(context, buildWatchJobs(firingCounts), transaction);
}
