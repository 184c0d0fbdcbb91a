import { isEqual } from 'es-toolkit';
import { formatDayNumber } from './dayNumbers.js';
import { deriveProductState } from './deriveProductState.js';
import { diffPoints } from './diffPoints.js';

const NO_BADGES = { verdictLevel: null, lowBadge: null, priceExclusion: null };

function hasChanged(storedRow, fields) {
  return !storedRow || Object.keys(fields).some((name) => !isEqual(fields[name], storedRow[name]));
}

function planUpdate(storedRow, fields) {
  return hasChanged(storedRow, fields) ? [{ id: storedRow.id, ...fields }] : [];
}

/**
 * Compares a product's derived state with its stored rows. Each field of the result lists the
 * rows to write to one table, or the product id where rows are to be deleted.
 */
export function planProductWrites(stored, now) {
  const { product, deals, offers } = stored;
  const productId = product.id;
  const state = deriveProductState({ deals, offers, tracked: product.tracked }, now);
  const { lows, verdict, drop, nextRefreshAt } = state;
  const { isRewrite, pointsToWrite, pointsChecksum } = diffPoints(state.points, stored.refresh);
  const refresh = { pointCount: state.points.length, pointsChecksum, nextRefreshAt };

  const planRow = (storedRow, fields, otherFields) =>
    fields && hasChanged(storedRow, fields) ? [{ productId, ...fields, ...otherFields }] : [];
  const planDealUpdate = (deal) => planUpdate(deal, state.badgesByDealId.get(deal.id) ?? NO_BADGES);
  const toPointRow = ({ day, mallName, price }) => ({
    productId,
    observedAt: formatDayNumber(day),
    mallName,
    price,
  });

  return {
    products: planUpdate(product, lows),
    deals: deals.flatMap(planDealUpdate),
    verdicts: planRow(stored.verdict, verdict, { computedAt: now }),
    drops: planRow(stored.drop, drop),
    refreshes: planRow(stored.refresh, refresh),
    points: pointsToWrite.map(toPointRow),
    rewrittenIds: isRewrite ? [productId] : [],
    removedVerdictIds: stored.verdict && !verdict ? [productId] : [],
    removedDropIds: stored.drop && !drop ? [productId] : [],
  };
}
