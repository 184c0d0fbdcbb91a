import { groupCrossPosts } from '../deals/crossPosts.js';

/** Updates everything that depends on the deals of the given products. */
export async function propagateDealChanges(context, { productIds }, transaction) {
  if (productIds.length === 0) return;
  await groupCrossPosts(context, productIds, transaction);
}
