import { enqueueJobs } from '../core/jobs.js';
import { findAlertableDeals } from './alertableDeals.js';

export const DEAL_ALERTS_JOB = 'send_deal_alerts';
export const WATCH_ALERTS_JOB = 'send_watch_alerts';

// Lower numbers run first. A posted deal must not wait behind the daily mall observation.
const DEAL_ALERTS_PRIORITY = -1;

/** Schedules alert matching for new and edited deals. Silent deals add no job. */
export async function enqueueDealAlerts(context, dealIds, transaction) {
  if (dealIds.length === 0) return;
  const deals = await findAlertableDeals(context, { id: dealIds }, transaction);
  const jobs = deals.map((deal) => ({
    name: DEAL_ALERTS_JOB,
    payload: { dealId: deal.id },
    priority: DEAL_ALERTS_PRIORITY,
  }));
  await enqueueJobs(context, jobs, transaction);
}

/** Schedules a check of each watched product whose `currentLowest` changed since the last one. */
export async function enqueueWatchChecks(context, productIds, transaction) {
  if (productIds.length === 0) return;
  const products = await context.db.select(
    `SELECT DISTINCT product_id AS id
     FROM price_watches JOIN products ON products.id = product_id
     WHERE product_id = ANY($productIds::uuid[])
       AND last_checked_price IS DISTINCT FROM current_lowest`,
    { productIds },
    transaction,
  );
  const jobs = products.map(({ id }) => ({ name: WATCH_ALERTS_JOB, payload: { productId: id } }));
  await enqueueJobs(context, jobs, transaction);
}
