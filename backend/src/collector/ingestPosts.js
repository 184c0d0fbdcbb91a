import { compact, uniq } from 'es-toolkit';
import { lockCatalog } from '../core/locks.js';
import { storeDeals } from '../deals/storeDeals.js';
import { propagateDealChanges } from './propagateChanges.js';

/**
 * Takes posts through the whole pipeline: store, match, price, alert. With `isSilent`, nobody is
 * notified of these posts, now or after an edit.
 *
 * @returns {Promise<{deal: object, previous: object | undefined}[]>} The deals that changed.
 */
export async function ingestPosts(context, { posts, isSilent = false }, transaction) {
  await lockCatalog(context, transaction);
  const changes = await storeDeals(context, { posts, isSilent }, transaction);

  const productIds = uniq(compact(changes.map(({ previous }) => previous?.productId)));
  await propagateDealChanges(context, { productIds, isSilent }, transaction);
  return changes;
}
