import { MAX_WATCH_COUNT } from '@salgak/common/alerts';
import { keyBy } from 'es-toolkit';
import { withUserLock } from '../../accounts/users.js';
import { ConflictError, NotFoundError } from '../../core/errors.js';

/** Lists the user's watches, newest first, each as `{ watch, product }`. */
export async function listWatches({ db }, userId) {
  const watches = await db.PriceWatch.findAll({
    where: { userId },
    order: [['createdAt', 'DESC'], 'id'],
    raw: true,
  });
  const products = await db.Product.findAll({
    where: { id: watches.map((watch) => watch.productId) },
    raw: true,
  });
  const productsById = keyBy(products, (product) => product.id);
  return watches.map((watch) => ({ watch, product: productsById[watch.productId] }));
}

async function getDefaultBaselinePrice({ db }, product, transaction) {
  if (product.currentLowest !== null) return product.currentLowest;
  const lastPoint = await db.PricePoint.findOne({
    where: { productId: product.id },
    order: [['observedAt', 'DESC'], 'price'],
    transaction,
  });
  if (lastPoint) return lastPoint.price;
  throw new ConflictError('아직 가격을 모르는 상품이에요. 목표가를 정해 주세요.', 'price_unknown');
}

async function createWatch(context, { userId, product, baselinePrice }, transaction) {
  const { db, clock } = context;
  if ((await db.PriceWatch.count({ where: { userId }, transaction })) >= MAX_WATCH_COUNT) {
    const message = `가격 알림은 ${MAX_WATCH_COUNT}개까지 등록할 수 있어요.`;
    throw new ConflictError(message, 'watch_limit');
  }
  const columns = {
    userId,
    productId: product.id,
    baselinePrice: baselinePrice ?? (await getDefaultBaselinePrice(context, product, transaction)),
    lastCheckedPrice: product.currentLowest,
    createdAt: clock.now(),
  };
  return db.PriceWatch.create(columns, { transaction });
}

function findWatch({ db }, { userId, product }, transaction) {
  return db.PriceWatch.findOne({ where: { userId, productId: product.id }, transaction });
}

/** Creates the watch if there is none. A given `baselinePrice` also replaces an existing target. */
export function saveWatch(context, { userId, product, baselinePrice }) {
  return withUserLock(context, userId, async (transaction) => {
    const watch = await findWatch(context, { userId, product }, transaction);
    if (!watch) return createWatch(context, { userId, product, baselinePrice }, transaction);
    if (baselinePrice === undefined) return watch;
    return watch.update(
      { baselinePrice, lastNotifiedPrice: null, lastCheckedPrice: product.currentLowest },
      { transaction },
    );
  });
}

/** Lets a watch that has fired do so again at any price under its target. */
export function resetWatch(context, { userId, product }) {
  return withUserLock(context, userId, async (transaction) => {
    const watch = await findWatch(context, { userId, product }, transaction);
    if (!watch) throw new NotFoundError('가격 알림을 찾을 수 없어요.');
    return watch.update({ lastNotifiedPrice: null }, { transaction });
  });
}

export async function deleteWatch({ db }, { userId, product }) {
  await db.PriceWatch.destroy({ where: { userId, productId: product.id } });
}

/** Moves watches on a product merge. A user who watches both products keeps the target's watch. */
export async function moveWatches({ db }, { sourceId, targetId }, transaction) {
  await db.execute(
    `DELETE FROM price_watches
     WHERE product_id = $sourceId
       AND user_id IN (SELECT user_id FROM price_watches WHERE product_id = $targetId)`,
    { sourceId, targetId },
    transaction,
  );
  await db.PriceWatch.update(
    { productId: targetId },
    { where: { productId: sourceId }, transaction },
  );
}
