import { CROSS_POST_WINDOW_MS } from './crossPosts.js';

/**
 * Whether two deals of one product are cross-posts, or would be if both named their mall. Many
 * posts name it only in their shop link, which is fetched later, if at all.
 */
export function isProbableCrossPost(deal, other) {
  if (deal.sourceId === other.sourceId) return false;
  if (deal.crossPostGroupId && deal.crossPostGroupId === other.crossPostGroupId) return true;
  return (
    (deal.mallName === null || other.mallName === null) &&
    deal.price !== null &&
    deal.price === other.price &&
    Math.abs(deal.postedAt - other.postedAt) <= CROSS_POST_WINDOW_MS
  );
}

export async function findProbableCrossPostIds({ db }, dealId, transaction) {
  const deals = await db.select(
    `SELECT id, source_id, cross_post_group_id, mall_name, price, posted_at FROM deals
     WHERE product_id = (SELECT product_id FROM deals WHERE id = $dealId)`,
    { dealId },
    transaction,
  );
  const deal = deals.find(({ id }) => id === dealId);
  return deals.filter((other) => isProbableCrossPost(deal, other)).map(({ id }) => id);
}
