import { difference, partition } from 'es-toolkit';
import { updateRows } from '../../core/bulkWrites.js';
import { moveObservations } from '../../prices/moveObservations.js';
import { matchMallItems } from '../../products/matchMallItems.js';

const listItemKeys = (items) => items.map((item) => item.itemKey);

/**
 * After a key of the source product was split off as the target, moves the mall items of that key
 * and their price history along. The caller holds the catalog lock and refreshes both products.
 */
export async function splitObservedItems(context, { sourceId, targetId }, transaction) {
  const items = await context.db.select(
    `SELECT item_key, name, is_used, mall_name, price
     FROM observed_items JOIN seller_offers USING (product_id, item_key)
     WHERE product_id = $sourceId`,
    { sourceId },
    transaction,
  );
  const productIds = await matchMallItems(context, items, transaction);
  const rows = items.map(({ itemKey, name, isUsed }, index) => ({
    itemKey,
    name,
    isUsed,
    productId: productIds[index],
  }));
  const [movedRows, keptRows] = partition(rows, (row) => row.productId === targetId);

  await updateRows(context.db.ObservedItem, movedRows, transaction);
  const itemKeys = difference(listItemKeys(movedRows), listItemKeys(keptRows));
  await moveObservations(context, { sourceId, targetId, itemKeys }, transaction);
}
