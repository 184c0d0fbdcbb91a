import { buildOfferMergeSql, OFFER_COLUMNS } from './offerSql.js';

/**
 * Moves a product's mall offers, with their observations, to another product. `itemKeys` limits
 * the move to those mall items. The caller refreshes both products.
 */
export async function moveObservations(
  { db },
  { sourceId, targetId, itemKeys = null },
  transaction,
) {
  await db.execute(
    `WITH moved AS (
       DELETE FROM seller_offers
       WHERE product_id = $sourceId AND ($itemKeys::text[] IS NULL OR item_key = ANY($itemKeys))
       RETURNING *
     ) ${buildOfferMergeSql(`SELECT $targetId::uuid, ${OFFER_COLUMNS} FROM moved`)}`,
    { sourceId, targetId, itemKeys },
    transaction,
  );
}
