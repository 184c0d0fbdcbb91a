/** The select list that `serializeDealCard` needs, over a `deals` row with the alias `deal`. */
export const DEAL_CARD_COLUMNS = `
  deal.id, deal.sequence, deal.name, deal.title, deal.url, deal.image_url, deal.category,
  deal.tags, deal.mall_name, deal.price, deal.foreign_price, deal.price_condition,
  deal.price_note, deal.shipping_fee, deal.shipping_note, deal.pack,
  deal.is_used, deal.product_id, deal.verdict_level, deal.low_badge, deal.status, deal.posted_at,
  deal.upvotes, deal.source_comments, deal.source_id,
  CASE WHEN deal.is_price_voided THEN 'voided' ELSE deal.price_exclusion END AS price_exclusion,
  (SELECT name FROM sources WHERE id = deal.source_id) AS source_name,
  (
    SELECT count(*)::integer FROM deals
    WHERE cross_post_group_id = deal.cross_post_group_id AND id <> deal.id
  ) AS cross_post_count`;

/** Loads card rows by id, deleted deals included, in no particular order. */
export function findDealCards({ db }, dealIds) {
  return db.select(
    `SELECT ${DEAL_CARD_COLUMNS} FROM deals AS deal WHERE deal.id = ANY($dealIds::uuid[])`,
    { dealIds },
  );
}
