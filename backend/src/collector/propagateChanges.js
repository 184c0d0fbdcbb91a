import { enqueueWatchChecks } from '../alerts/enqueueChecks.js';
import { groupCrossPosts } from '../deals/crossPosts.js';
import { refreshProducts } from '../prices/refreshProducts.js';

/** Updates everything that depends on the prices of the given products. */
export async function propagatePriceChanges(context, { productIds, isSilent }, transaction) {
  if (productIds.length === 0) return;
  await refreshProducts(context, productIds, transaction);
  if (!isSilent) await enqueueWatchChecks(context, productIds, transaction);
}

/** Updates everything that depends on the deals of the given products. */
export async function propagateDealChanges(context, { productIds, isSilent }, transaction) {
  if (productIds.length === 0) return;
  await groupCrossPosts(context, productIds, transaction);
  await propagatePriceChanges(context, { productIds, isSilent }, transaction);
}
