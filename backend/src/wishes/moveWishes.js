/** Points the source product's wishes at the target. A user who saved both keeps the target's. */
export async function moveWishes({ db }, { sourceId, targetId }, transaction) {
  await db.execute(
    `DELETE FROM wishes WHERE product_id = $sourceId
       AND user_id IN (SELECT user_id FROM wishes WHERE product_id = $targetId)`,
    { sourceId, targetId },
    transaction,
  );
  await db.Wish.update({ productId: targetId }, { where: { productId: sourceId }, transaction });
}
