import { chunk, keyBy, pick } from 'es-toolkit';
import { enqueueJobs } from '../core/jobs.js';
import { URGENT_PRIORITY } from '../core/urgentJobs.js';
import { findAlertableDeals } from './alertableDeals.js';
import { findDueWatches, markWatchesChecked } from './watches/checkWatches.js';
import { shouldFireWatch } from './watches/shouldFireWatch.js';

export const DEAL_ALERTS_JOB = 'send_deal_alerts';
export const WATCH_ALERTS_JOB = 'send_watch_alerts';

const PRODUCTS_PER_JOB = 50;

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

/**
 * Schedules a check of each product whose new `currentLowest` would fire a watch. Most price changes
 * fire none, and their watches are marked as checked at once.
 */
export async function enqueueWatchChecks(context, productIds, transaction) {
  if (productIds.length === 0) return;
  const watches = await findDueWatches(context, productIds, transaction);
  const firingWatches = watches.filter((watch) => shouldFireWatch(watch, watch.currentLowest));
  const firingProductIds = new Set(firingWatches.map((watch) => watch.productId));

  const otherWatches = watches.filter((watch) => !firingProductIds.has(watch.productId));
  await markWatchesChecked(context, otherWatches, transaction);

  const jobs = chunk([...firingProductIds], PRODUCTS_PER_JOB).map((jobProductIds) => ({
    name: WATCH_ALERTS_JOB,
    payload: { productIds: jobProductIds },
  }));
  await enqueueJobs(context, jobs, transaction);
}
