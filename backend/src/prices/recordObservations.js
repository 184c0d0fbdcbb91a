import { millisecondsToMinutes } from 'date-fns';
import { groupBy, keyBy, sortBy, uniq } from 'es-toolkit';
import { toDayNumber } from './dayNumbers.js';
import { getPriceExclusion } from './exclusions.js';
import { buildOfferMergeSql } from './offerSql.js';
import { UNKNOWN_MALL_NAME } from './samples.js';

const MERGE_OFFERS_SQL = buildOfferMergeSql(`
  SELECT * FROM json_to_recordset($offers) AS input(
    "productId" uuid, "itemKey" text, "mallName" text, url text, price integer,
    "shippingFee" integer, "priceExclusion" text, "checkedAt" timestamptz, "voidedPrices" integer[],
    "observedUnixMinutes" integer[], "observedPrices" integer[], "observedShippingFees" integer[]
  ) ORDER BY "productId", "itemKey"`);

const getOfferKey = ({ productId, itemKey }) => `${productId}/${itemKey}`;
const isEligible = (state) => state.priceExclusion === null;

function toOfferState(observation) {
  return {
    productId: observation.productId,
    itemKey: observation.itemKey,
    mallName: observation.mallName ?? UNKNOWN_MALL_NAME,
    url: observation.url,
    price: observation.price ?? null,
    shippingFee: observation.shippingFee ?? null,
    priceExclusion: getPriceExclusion(observation),
    checkedAt: observation.observedAt,
  };
}

function isRepeat(state, previous) {
  return (
    previous?.priceExclusion === null &&
    state.checkedAt >= previous.checkedAt &&
    toDayNumber(state.checkedAt) === toDayNumber(previous.checkedAt) &&
    state.price === previous.price &&
    state.shippingFee === previous.shippingFee
  );
}

/** A mall's listing pages omit shipping, so a known fee holds for as long as the price does. */
function inheritShippingFee(state, previous) {
  const isInherited = state.shippingFee === null && state.price === previous?.price;
  return isInherited ? { ...state, shippingFee: previous.shippingFee } : state;
}

function buildOffer(states, storedState) {
  const added = [];
  let latest = storedState;
  // Where one check gives two prices, the one that anyone pays becomes the offer's.
  for (const state of sortBy(states, ['checkedAt', isEligible])) {
    const previous = latest;
    latest = inheritShippingFee(state, previous);
    if (isEligible(latest) && !isRepeat(latest, previous)) added.push(latest);
  }
  return {
    voidedPrices: [],
    observedUnixMinutes: added.map(({ checkedAt }) => millisecondsToMinutes(checkedAt.getTime())),
    observedPrices: added.map(({ price }) => price),
    observedShippingFees: added.map(({ shippingFee }) => shippingFee),
    ...latest,
  };
}

/**
 * Stores mall observations, each `{ productId, itemKey, mallName, url, price, shippingFee, inStock,
 * isUsed, priceCondition, observedAt }`. They may arrive in any order and more than once. The
 * caller refreshes the products in the same transaction.
 */
export async function recordObservations({ db }, observations, transaction) {
  if (observations.length === 0) return;
  const storedOffers = await db.select(
    `SELECT product_id, item_key, price, shipping_fee, price_exclusion, checked_at
     FROM seller_offers WHERE product_id = ANY($productIds::uuid[])`,
    { productIds: uniq(observations.map(({ productId }) => productId)) },
    transaction,
  );
  const storedStates = keyBy(storedOffers, getOfferKey);
  const offers = Object.entries(groupBy(observations.map(toOfferState), getOfferKey)).map(
    ([offerKey, states]) => buildOffer(states, storedStates[offerKey]),
  );
  await db.execute(MERGE_OFFERS_SQL, { offers: JSON.stringify(offers) }, transaction);
}
