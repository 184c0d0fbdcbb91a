import { formatDealPrice } from '@salgak/common/dealText';
import { millisecondsInDay } from 'date-fns/constants';
import { compact, groupBy } from 'es-toolkit';
import { updateRows } from '../core/bulkWrites.js';

export const CROSS_POST_WINDOW_MS = millisecondsInDay;

function canJoinGroup(deal, group) {
  const isWithinWindow = deal.postedAt - group[0].postedAt <= CROSS_POST_WINDOW_MS;
  return isWithinWindow && group.every(({ sourceId }) => sourceId !== deal.sourceId);
}

function splitIntoGroups(dealsOfOneOffer) {
  const groups = [];
  for (const deal of dealsOfOneOffer) {
    const group = groups.findLast((candidate) => canJoinGroup(deal, candidate));
    if (group) group.push(deal);
    else groups.push([deal]);
  }
  return groups;
}

/**
 * Maps the id of each cross-posted deal to its group's id, which is the id of the group's first
 * post. `deals` must be ordered oldest first.
 */
export function assignCrossPostGroups(deals) {
  const candidates = deals.filter(
    (deal) => deal.status !== 'deleted' && deal.productId && deal.mallName && formatDealPrice(deal),
  );
  const dealsByOffer = groupBy(
    candidates,
    (deal) => `${deal.productId}/${formatDealPrice(deal)}/${deal.mallName}`,
  );
  const groups = Object.values(dealsByOffer)
    .flatMap(splitIntoGroups)
    .filter((group) => group.length > 1);
  return new Map(groups.flatMap((group) => group.map((deal) => [deal.id, group[0].id])));
}

/** A moderator's void also applies to a cross-post that joins the group later. */
function listNewlyVoidedRows(deals, groupIds) {
  const voidedDeals = deals.filter((deal) => deal.isPriceVoided);
  const voidedGroupIds = new Set(compact(voidedDeals.map(({ id }) => groupIds.get(id))));
  return deals
    .filter(({ id, isPriceVoided }) => !isPriceVoided && voidedGroupIds.has(groupIds.get(id)))
    .map(({ id }) => ({ id, isPriceVoided: true }));
}

/** Recomputes the cross-post groups of the products' deals. */
export async function groupCrossPosts({ db }, productIds, transaction) {
  const deals = await db.select(
    `SELECT id, source_id, product_id, mall_name, price, foreign_price, status, posted_at,
       is_price_voided, cross_post_group_id
     FROM deals
     WHERE product_id = ANY($productIds::uuid[])
     ORDER BY posted_at, sequence`,
    { productIds },
    transaction,
  );
  const groupIds = assignCrossPostGroups(deals);
  const getGroupId = (deal) => groupIds.get(deal.id) ?? null;
  const changedRows = deals
    .filter((deal) => getGroupId(deal) !== deal.crossPostGroupId)
    .map((deal) => ({ id: deal.id, crossPostGroupId: getGroupId(deal) }));
  await updateRows(db.Deal, changedRows, transaction);
  await updateRows(db.Deal, listNewlyVoidedRows(deals, groupIds), transaction);
}
