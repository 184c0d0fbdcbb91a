import { MAX_WISHES } from '@salgak/common/wishes';
import { lockUser } from '../accounts/users.js';
import { ConflictError, NotFoundError } from '../core/errors.js';
import { getVisibleDeal } from '../deals/getVisibleDeal.js';

async function getCurrentPrice(context, { dealId, productId }, transaction) {
  if (dealId) return (await getVisibleDeal(context, dealId, transaction)).price;

  const product = await context.db.Product.findByPk(productId, { transaction });
  if (!product) throw new NotFoundError('상품을 찾을 수 없어요.');
  return product.currentLowest;
}

/** Saves `target`, `{ dealId }` or `{ productId }`. Saving it again keeps the first price. */
export async function saveWish(context, userId, target) {
  const { db, clock } = context;

  await db.runTransaction(async (transaction) => {
    await lockUser(context, userId, transaction);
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

export async function removeWish({ db }, userId, target) {
  await db.Wish.destroy({ where: { userId, ...target } });
}
