import { union } from 'es-toolkit';
import { enqueueDealAlerts } from '../alerts/enqueueChecks.js';
import { lockCatalog } from '../core/locks.js';
import { clearUnlinkedDeals } from '../deals/clearUnlinkedDeals.js';
import { storeDeals } from '../deals/storeDeals.js';
import { matchDeals, needsMatching } from '../products/matchDeals.js';
import { propagateDealChanges } from './propagateChanges.js';

const ALERT_INPUT_FIELDS = ['searchText', 'price', 'status', 'mallItemKey'];

function needsAlertCheck({ deal, previous }) {
  return !previous || ALERT_INPUT_FIELDS.some((field) => deal[field] !== previous[field]);
}

/**
 * Takes posts through the whole pipeline: store, match, price, alert. With `isSilent`, nobody is
 * notified of these posts, now or after an edit.
 *
 * @returns {Promise<{deal: object, previous: object | undefined}[]>} The deals that changed.
 */
export async function ingestPosts(context, { posts, isSilent = false }, transaction) {
  await lockCatalog(context, transaction);
  const changes = await storeDeals(context, { posts, isSilent }, transaction);

  const dealsToMatch = changes.filter(needsMatching).map(({ deal }) => deal);
  const linkedDeals = changes.map(({ previous }) => previous).filter((deal) => deal?.productId);
  const productIds = union(
    await matchDeals(context, dealsToMatch, transaction),
    linkedDeals.map((deal) => deal.productId),
  );
  const linkedDealIds = linkedDeals.map((deal) => deal.id);
  await clearUnlinkedDeals(context, linkedDealIds, transaction);
  await propagateDealChanges(context, { productIds, isSilent }, transaction);

  if (!isSilent) await enqueueDealAlerts(context, changes.filter(needsAlertCheck), transaction);
  return changes;
}
