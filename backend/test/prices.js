import { subHours } from 'date-fns';
import { relinkDeal } from '../src/collector/productCorrections.js';
import { recordObservations } from '../src/prices/recordObservations.js';
import { refreshProducts } from '../src/prices/refreshProducts.js';
import { createDeal } from './deals.js';

export async function createProduct({ db }, fields = {}) {
  const product = await db.Product.create({
    name: '시험용 상품',
    normalizedKey: '시험용상품',
    ...fields,
  });
  return product.get({ plain: true });
}

/** Records one mall observation per item of `fieldsList`, and refreshes the product. */
export function observePrices(context, product, fieldsList) {
  const observations = fieldsList.map(({ daysAgo = 0, mallName = '11번가', ...fields }) => ({
    productId: product.id,
    itemKey: `${mallName}:1`,
    mallName,
    url: 'https://mall.example/items/1',
    shippingFee: 0,
    inStock: true,
    observedAt: subHours(context.clock.now(), daysAgo * 24),
    ...fields,
  }));
  return context.db.runTransaction(async (transaction) => {
    await recordObservations(context, observations, transaction);
    await refreshProducts(context, [product.id], transaction);
  });
}

/** Creates a product that one mall sold at `prices`, one a day, the last of them yesterday. */
export async function createObservedProduct(context, prices, fields) {
  const product = await createProduct(context, fields);
  const toObservation = (price, index) => ({ price, daysAgo: prices.length - index });
  await observePrices(context, product, prices.map(toObservation));
  return product;
}

/** Posts or edits a deal and links it to `product`, whatever the matcher would decide. */
export async function createLinkedDeal(
  context,
  product,
  { price, mallName = 'G마켓', daysAgo = 0, ...post },
) {
  const { db, clock } = context;
  const { id } = await createDeal(context, {
    title: `[${mallName}] ${product.name} (${price?.toLocaleString('en-US')}원/무료)`,
    postedAt: subHours(clock.now(), daysAgo * 24),
    ...post,
  });
  await db.runTransaction((transaction) =>
    relinkDeal(context, { dealId: id, productId: product.id }, transaction),
  );
  return db.Deal.findByPk(id, { raw: true });
}
