/** Clears the columns that follow from a product on those of the deals that now have none. */
export async function clearUnlinkedDeals({ db }, dealIds, transaction) {
  if (dealIds.length === 0) return;
  await db.Deal.update(
    { crossPostGroupId: null, verdictLevel: null, lowBadge: null, priceExclusion: null },
    { where: { id: dealIds, productId: null }, transaction },
  );
}
