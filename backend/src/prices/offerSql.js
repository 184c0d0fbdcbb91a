const LATEST_COLUMNS = [
  'mall_name',
  'url',
  'price',
  'shipping_fee',
  'price_exclusion',
  'checked_at',
];

export const ARRAY_COLUMNS = [
  'voided_prices',
  'observed_unix_minutes',
  'observed_prices',
  'observed_shipping_fees',
];

/** The columns that the `selectSql` of `buildOfferMergeSql` returns after the product id. */
export const OFFER_COLUMNS = ['item_key', ...LATEST_COLUMNS, ...ARRAY_COLUMNS].join(', ');

const keepLatest = (column) => `${column} = CASE
  WHEN excluded.checked_at >= offer.checked_at THEN excluded.${column} ELSE offer.${column} END`;

const keepBoth = (column) => `${column} = offer.${column} || excluded.${column}`;

/**
 * Builds the statement that inserts the offers of `selectSql`. Where an offer exists, the later
 * check gives its current state, and the observations and voided prices of both are kept.
 */
export function buildOfferMergeSql(selectSql) {
  return `
    INSERT INTO seller_offers AS offer (product_id, ${OFFER_COLUMNS}) ${selectSql}
    ON CONFLICT (product_id, item_key) DO UPDATE
    SET ${[...LATEST_COLUMNS.map(keepLatest), ...ARRAY_COLUMNS.map(keepBoth)].join(', ')}`;
}
