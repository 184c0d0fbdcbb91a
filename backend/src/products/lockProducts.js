/** Locks in id order, so that overlapping batches cannot deadlock on products. */
export function lockProducts({ db }, productIds, transaction) {
  return db.select(
    `SELECT id, tracked, lowest_ever, lowest_ever_at, current_lowest FROM products
     WHERE id = ANY($productIds::uuid[]) ORDER BY id FOR NO KEY UPDATE`,
    { productIds },
    transaction,
  );
}
