import { subMilliseconds } from 'date-fns';
import { partition } from 'es-toolkit';
import { Op } from 'sequelize';
import { OFFER_FRESHNESS_MS } from '../../prices/listings.js';
import { buildIndexedLookup } from '../../products/matching/indexedLookup.js';
import { findAlertableDeals } from '../alertableDeals.js';
import { describeDeal, describeMallOffer, describeWatchMatch } from '../alertContent.js';
import { lockUsers } from '../lockUsers.js';
import { logAlerts } from '../logAlerts.js';
import { shouldFireWatch } from './shouldFireWatch.js';

const getUserIds = (rows) => rows.map((row) => row.userId);

/** Loads the watches whose product's `currentLowest` has changed since they were last checked. */
export function findDueWatches({ db }, productIds, transaction) {
  return db.select(
    `SELECT watch.id, user_id, product_id, baseline_price, last_notified_price, current_lowest
     FROM price_watches AS watch JOIN products ON products.id = product_id
     WHERE ${buildIndexedLookup('product_id', '$productIds::uuid[]')}
       AND last_checked_price IS DISTINCT FROM current_lowest`,
    { productIds },
    transaction,
  );
}

async function lockDueWatches(context, productId, transaction) {
  const watches = await findDueWatches(context, [productId], transaction);
  if (watches.length === 0) return [];
  await lockUsers(context, getUserIds(watches), transaction);
  // Another worker may have checked them while this one waited for the lock.
  return findDueWatches(context, [productId], transaction);
}

/** Describes the deal or mall offer that sells at `price`. Returns null if only silent deals do. */
async function describeSeller(context, { productId, price }, transaction) {
  const where = { productId, price, priceExclusion: null };
  const deals = await findAlertableDeals(context, where, transaction);
  if (deals.length > 0) return describeDeal(deals.at(-1));

  const [offer] = await context.db.select(
    `SELECT product_id, name, price, shipping_fee, mall_name, verdicts.level AS verdict_level
     FROM seller_offers
     LEFT JOIN verdicts USING (product_id)
     JOIN products ON products.id = product_id
     WHERE product_id = $productId AND price = $price AND price_exclusion IS NULL
       AND checked_at > $freshSince
     ORDER BY checked_at DESC, shipping_fee LIMIT 1`,
    { productId, price, freshSince: subMilliseconds(context.clock.now(), OFFER_FRESHNESS_MS) },
    transaction,
  );
  return offer ? describeMallOffer(offer) : null;
}

/** Checks the product's watches against its lowest price, and returns the alerts that it logged. */
export async function checkWatches(context, productId, transaction) {
  const watches = await lockDueWatches(context, productId, transaction);
  if (watches.length === 0) return [];
  const price = watches[0].currentLowest;
  const updateWatches = (userIds, columns) =>
    context.db.PriceWatch.update(columns, { where: { productId, userId: userIds }, transaction });

  const [firingWatches, otherWatches] = partition(watches, (watch) =>
    shouldFireWatch(watch, price),
  );
  await updateWatches(getUserIds(otherWatches), { lastCheckedPrice: price });
  if (firingWatches.length === 0) return [];

  const content = await describeSeller(context, { productId, price }, transaction);
  // The watches stay due, so they fire if a seller that is not silent offers the same price.
  if (!content) return [];

  const matches = firingWatches.map((watch) => describeWatchMatch(watch, price));
  const alerts = await logAlerts(context, { content, matches }, transaction);
  await updateWatches(getUserIds(firingWatches), { lastCheckedPrice: price });
  // A user who already had an alert for this deal was not notified of this price.
  await updateWatches(getUserIds(alerts), { lastNotifiedPrice: price });
  return alerts;
}

/** Finds the watches whose target an outlier price is under. They alert, but do not fire. */
export async function findOutlierWatches({ db }, { productId, price, priceExclusion }) {
  if (priceExclusion !== 'outlier') return [];
  return db.PriceWatch.findAll({
    where: { productId, baselinePrice: { [Op.gt]: price } },
    raw: true,
  });
}
