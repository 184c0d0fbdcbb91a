import { lockCatalog } from '../core/locks.js';
import { clearUnlinkedDeals } from '../deals/clearUnlinkedDeals.js';
import { detachKey, lockDealLink, pinKeys, redirectProduct } from '../products/corrections.js';
import { splitObservedItems } from './malls/splitObservedItems.js';
import { moveProductReferences } from './productReferences.js';
import { propagateDealChanges } from './propagateChanges.js';

// A moderator's corrections. Each returns the ids of the products that it changed.

async function applyCorrection(context, correct, transaction) {
  await lockCatalog(context, transaction);
  const productIds = await correct();
  await propagateDealChanges(context, { productIds, isSilent: false }, transaction);
  return productIds;
}

/** Links a deal to a product, or to none when `productId` is null. Matching never undoes it. */
export function relinkDeal(context, { dealId, productId }, transaction) {
  async function applyRelink() {
    const productIds = await lockDealLink(context, { dealId, productId }, transaction);
    await clearUnlinkedDeals(context, [dealId], transaction);
    return productIds;
  }
  return applyCorrection(context, applyRelink, transaction);
}

/** Moves everything of the source product to the target. The source id then opens the target. */
export function mergeProducts(context, { sourceId, targetId }, transaction) {
  async function applyMerge() {
    const redirect = await redirectProduct(context, { sourceId, targetId }, transaction);
    await pinKeys(context, [redirect.targetId], transaction);
    await moveProductReferences(context, redirect, transaction);
    return [redirect.sourceId, redirect.targetId];
  }
  return applyCorrection(context, applyMerge, transaction);
}

/** Makes one key of a product, with its deals, a new product. The new id comes second. */
export function splitProductKey(context, { productId, normalizedKey }, transaction) {
  async function applySplit() {
    const [sourceId, targetId] = await detachKey(
      context,
      { productId, normalizedKey },
      transaction,
    );
    await pinKeys(context, [sourceId, targetId], transaction);
    await splitObservedItems(context, { sourceId, targetId }, transaction);
    return [sourceId, targetId];
  }
  return applyCorrection(context, applySplit, transaction);
}
