import { intersectionBy, partition, uniqBy } from 'es-toolkit';
import { Op } from 'sequelize';
import { updateRows } from '../../core/bulkWrites.js';
import { buildIndexedLookup } from '../../core/indexedLookup.js';
import { draftWatchAlert } from '../alertContent.js';
import { lockUsers } from '../lockUsers.js';
import { getAlertKey, logAlerts } from '../logAlerts.js';
import { describeSellers } from './describeSellers.js';
import { shouldFireWatch } from './shouldFireWatch.js';

/**
 * Loads the watches whose product's `currentLowest` has changed since they were last checked. Most
 * changes stay at or above the baseline, and those are not worth a check.
 */
export function findDueWatches({ db }, productIds, transaction) {
  return db.select(
    `SELECT watch.id, user_id, product_id, baseline_price, last_notified_price, current_lowest
     FROM price_watches AS watch JOIN products ON products.id = product_id
     WHERE ${buildIndexedLookup('product_id', '$productIds::uuid[]')}
       AND last_checked_price IS DISTINCT FROM current_lowest
       AND least(last_checked_price, current_lowest) < baseline_price`,
    { productIds },
    transaction,
  );
}

/** Records that watches from `findDueWatches` have been checked at their `currentLowest`. */
export function markWatchesChecked({ db }, watches, transaction) {
  const rows = watches.map(({ id, currentLowest }) => ({ id, lastCheckedPrice: currentLowest }));
  return updateRows(db.PriceWatch, rows, transaction);
}

async function lockDueWatches(context, productIds, transaction) {
  const watches = await findDueWatches(context, productIds, transaction);
  if (watches.length === 0) return [];
  const userIds = watches.map((watch) => watch.userId);
  await lockUsers(context, userIds, transaction);

  // While this job waited for the lock, another may have checked these watches. A watch that has
  // become due since then is not locked, and is left to the job of that price change.
  const dueWatches = await findDueWatches(context, productIds, transaction);
  return intersectionBy(dueWatches, watches, (watch) => watch.id);
}

const getProductPrice = ({ productId, currentLowest }) => ({ productId, price: currentLowest });

async function fireWatches(context, allWatches, transaction) {
  const productPrices = uniqBy(allWatches, (watch) => watch.productId).map(getProductPrice);
  const sellers = await describeSellers(context, productPrices, transaction);
  // The others stay due, so they fire if a seller that is not silent offers the same price.
  const watches = allWatches.filter((watch) => sellers.has(watch.productId));
  await markWatchesChecked(context, watches, transaction);

  const drafts = watches.map((watch) => draftWatchAlert(sellers.get(watch.productId), watch));
  const alerts = await logAlerts(context, drafts, transaction);

  // A user who already had an alert for the deal was not notified of this price.
  const loggedKeys = new Set(alerts.map(getAlertKey));
  const notifiedRows = watches
    .filter((watch, index) => loggedKeys.has(getAlertKey(drafts[index])))
    .map(({ id, currentLowest }) => ({ id, lastNotifiedPrice: currentLowest }));
  await updateRows(context.db.PriceWatch, notifiedRows, transaction);
  return alerts;
}

/** Checks the products' watches against their lowest prices, and returns the logged alerts. */
export async function checkWatches(context, productIds, transaction) {
  const [firingWatches, otherWatches] = partition(
    await lockDueWatches(context, productIds, transaction),
    (watch) => shouldFireWatch(watch, watch.currentLowest),
  );
  await markWatchesChecked(context, otherWatches, transaction);
  return firingWatches.length > 0 ? fireWatches(context, firingWatches, transaction) : [];
}

/** Finds the watches whose target an outlier price is under. They alert, but do not fire. */
export async function findOutlierWatches({ db }, { productId, price, priceExclusion }) {
  if (priceExclusion !== 'outlier') return [];
  return db.PriceWatch.findAll({
    where: { productId, baselinePrice: { [Op.gt]: price } },
    raw: true,
  });
}
