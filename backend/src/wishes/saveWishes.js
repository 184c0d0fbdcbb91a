import { MAX_WISHES } from '@salgak/common/wishes';
import { withUserLock } from '../accounts/users.js';
import { ConflictError } from '../core/errors.js';
import { getVisibleDeal } from '../deals/getVisibleDeal.js';
import { findProduct, getProduct } from '../products/queries.js';

/** A screen that was opened before a merge still sends the id of the merged product. */
async function resolveTarget(context, target, transaction) {
  const product = target.productId && (await findProduct(context, target.productId, transaction));
  return product ? { productId: product.id } : target;
}

async function getCurrentPrice(context, { dealId, productId }, transaction) {
  if (dealId) return (await getVisibleDeal(context, dealId, transaction)).price;
  return (await getProduct(context, productId, transaction)).currentLowest;
}

/** Saves `{ dealId }` or `{ productId }`. Saving it again keeps the first price. */
export async function saveWish(context, userId, requestedTarget) {
  const { db, clock } = context;

  await withUserLock(context, userId, async (transaction) => {
    const target = await resolveTarget(context, requestedTarget, transaction);
    if (await db.Wish.findOne({ where: { userId, ...target }, transaction })) return;

    const savedPrice = await getCurrentPrice(context, target, transaction);
    if ((await db.Wish.count({ where: { userId }, transaction })) >= MAX_WISHES) {
      throw new ConflictError(
        `찜은 ${MAX_WISHES}개까지 할 수 있어요. 찜 목록을 정리해 주세요.`,
        'wish_limit',
      );
    }
    await db.Wish.create(
      { userId, ...target, savedPrice, createdAt: clock.now() },
      { transaction },
    );
  });
}

export async function removeWish(context, userId, requestedTarget) {
  const target = await resolveTarget(context, requestedTarget);
  await context.db.Wish.destroy({ where: { userId, ...target } });
}
