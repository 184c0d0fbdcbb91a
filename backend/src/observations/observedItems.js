import { uniqBy } from 'es-toolkit';

const INPUT_ROWS = `unnest($itemKeys::text[], $names::text[], $usedFlags::boolean[])
  WITH ORDINALITY AS input(item_key, name, is_used, position)`;

const getItemIdentity = ({ itemKey, name, isUsed }) => `${itemKey} ${isUsed} ${name}`;

function bindItems(items) {
  return {
    itemKeys: items.map((item) => item.itemKey),
    names: items.map((item) => item.name),
    usedFlags: items.map((item) => item.isUsed),
  };
}

/** Returns the distinct items that have never been matched under their present name. */
export async function findUnknownItems({ db }, items) {
  const rows = await db.select(
    `SELECT position::integer FROM ${INPUT_ROWS}
     LEFT JOIN observed_items USING (item_key, name, is_used)
     WHERE seen_at IS NULL ORDER BY 1`,
    bindItems(items),
  );
  const unknownItems = rows.map(({ position }) => items[position - 1]);
  return uniqBy(unknownItems, getItemIdentity);
}

/** Marks the known `items` as seen, and returns those that are a product, with its `productId`. */
export async function markItemsSeen({ db, clock }, { items, feedId = null }, transaction) {
  const rows = await db.select(
    `UPDATE observed_items AS item SET seen_at = $now, feed_id = coalesce($feedId, feed_id)
     FROM ${INPUT_ROWS}
     WHERE (item.item_key, item.name, item.is_used) = (input.item_key, input.name, input.is_used)
     RETURNING item.item_key, item.name, item.is_used, product_id`,
    { ...bindItems(items), now: clock.now(), feedId },
    transaction,
  );
  const productIds = new Map(rows.map((row) => [getItemIdentity(row), row.productId]));
  return items
    .map((item) => ({ productId: productIds.get(getItemIdentity(item)), ...item }))
    .filter((item) => item.productId);
}

/**
 * Detaches from a feed up to `limit` of the items that it has not listed `since` a time. Returns a
 * row for each, with its offer unless another name of the item was observed in the meantime.
 */
export function detachMissingItems({ db }, { feedId, since, keptItemKeys, limit }, transaction) {
  return db.select(
    `WITH missing AS (
       UPDATE observed_items SET feed_id = NULL WHERE (item_key, name, is_used) IN (
         SELECT item_key, name, is_used FROM observed_items
         WHERE feed_id = $feedId AND seen_at < $since AND item_key <> ALL($keptItemKeys::text[])
         LIMIT $limit
       )
       RETURNING product_id, item_key
     )
     SELECT offer.product_id, offer.item_key, mall_name, url FROM missing
     LEFT JOIN seller_offers AS offer ON offer.checked_at < $since
       AND (offer.product_id, offer.item_key) = (missing.product_id, missing.item_key)`,
    { feedId, since, keptItemKeys, limit },
    transaction,
  );
}

export function findItemOffers({ db }, itemKey, transaction) {
  return db.select(
    `SELECT DISTINCT product_id, item_key, mall_name, url
     FROM observed_items JOIN seller_offers USING (product_id, item_key) WHERE item_key = $itemKey`,
    { itemKey },
    transaction,
  );
}

/** Returns `{ name, price, isUsed }` for what deals and earlier observations say the item is. */
export function findItemReferences({ db }, { itemKey, limit }) {
  return db.select(
    `(SELECT name, price, is_used FROM deals
      WHERE mall_item_key = $itemKey AND status <> 'deleted' AND is_single_product
      ORDER BY posted_at DESC LIMIT $limit)
     UNION
     (SELECT name, price, is_used
      FROM observed_items JOIN seller_offers USING (product_id, item_key)
      WHERE item_key = $itemKey ORDER BY seen_at DESC LIMIT $limit)`,
    { itemKey, limit },
  );
}

/** Must run before the offers move: its row locks wait for any batch that is recording them. */
export async function moveObservedItems({ db }, { sourceId, targetId }, transaction) {
  await db.ObservedItem.update(
    { productId: targetId },
    { where: { productId: sourceId }, transaction },
  );
}
