import { randomUUID } from 'node:crypto';
import { compact, uniq } from 'es-toolkit';
import { ConflictError, NotFoundError } from '../core/errors.js';
import { describeProduct } from './describeProduct.js';
import { deletePendingKeys } from './matchDeals.js';
import { createDealListing } from './matching/listings.js';
import { copyDealPictures } from './pictures.js';
import { getProduct } from './queries.js';

// The caller of each correction must hold the catalog lock.

/** Makes the products' present keys outlast re-matching. */
export async function pinKeys({ db }, productIds, transaction) {
  await db.ProductKey.update({ isPinned: true }, { where: { productId: productIds }, transaction });
}

/** Links a deal to a product, or to none, for good. Returns the affected product ids. */
export async function lockDealLink(context, { dealId, productId }, transaction) {
  const deal = await context.db.Deal.findByPk(dealId, { transaction });
  if (!deal) throw new NotFoundError('핫딜을 찾을 수 없어요.');
  const previousId = deal.productId;
  const targetId = productId ? (await getProduct(context, productId, transaction)).id : null;

  await deletePendingKeys(context, [dealId], transaction);
  await deal.update({ productId: targetId, isProductLocked: true }, { transaction });
  return uniq(compact([previousId, targetId]));
}

/**
 * Moves the keys and deals of the source product to the target, and leaves the source as a
 * redirect. Returns both ids after following earlier merges.
 */
export async function redirectProduct(context, { sourceId, targetId }, transaction) {
  const { db } = context;
  const source = await getProduct(context, sourceId, transaction);
  const target = await getProduct(context, targetId, transaction);
  if (source.id === target.id) throw new ConflictError('이미 같은 상품이에요.');

  const update = (model, fields, where) => model.update(fields, { where, transaction });
  await update(db.ProductKey, { productId: target.id }, { productId: source.id });
  await update(db.Deal, { productId: target.id }, { productId: source.id });
  await update(db.Product, { imageUrl: target.imageUrl ?? source.imageUrl }, { id: target.id });
  // Redirects stay one step long.
  await update(db.Product, { mergedIntoId: target.id }, { mergedIntoId: source.id });
  await update(db.Product, { mergedIntoId: target.id, tracked: false }, { id: source.id });
  return { sourceId: source.id, targetId: target.id };
}

async function moveKey({ db }, key, productId, transaction) {
  const deals = await db.Deal.findAll({
    where: { productId: key.productId, isProductLocked: false },
    raw: true,
    transaction,
  });
  const dealIds = deals
    .filter((deal) => createDealListing(deal).keyId === key.id)
    .map(({ id }) => id);
  await db.Deal.update({ productId }, { where: { id: dealIds }, transaction });
  await key.update({ productId, isExemplar: true }, { transaction });
}

/** Moves a key and its deals to a new product. Returns the old and the new product id. */
export async function detachKey(context, { productId, normalizedKey }, transaction) {
  const { db } = context;
  const { id: oldId, category } = await getProduct(context, productId, transaction);
  const keys = await db.ProductKey.findAll({
    where: { productId: oldId },
    order: ['id'],
    transaction,
  });
  const key = keys.find((candidate) => candidate.normalizedKey === normalizedKey);
  if (!key) throw new NotFoundError('이 상품에 없는 키예요.');
  const otherKeys = keys.filter((candidate) => candidate !== key);
  if (otherKeys.length === 0) throw new ConflictError('하나뿐인 키는 분리할 수 없어요.');

  const newId = randomUUID();
  await db.Product.create({ id: newId, ...describeProduct([key]), category }, { transaction });
  await moveKey(context, key, newId, transaction);
  await copyDealPictures(context, [newId], transaction);

  // The old product needs an exemplar, and a name that does not come from the detached key.
  await otherKeys[0].update({ isExemplar: true }, { transaction });
  await db.Product.update(describeProduct(otherKeys), {
    where: { id: oldId, normalizedKey },
    transaction,
  });
  return [oldId, newId];
}
