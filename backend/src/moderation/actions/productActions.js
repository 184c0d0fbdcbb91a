import { z } from 'zod';
import { setMallPriceVoided } from '../../collector/prices/priceCorrections.js';
import { mergeProducts, splitProductKey } from '../../collector/productCorrections.js';

async function applyMerge(context, { id: sourceId, intoProductId: targetId }, transaction) {
  return { productIds: await mergeProducts(context, { sourceId, targetId }, transaction) };
}

async function applySplit(context, { id: productId, normalizedKey }, transaction) {
  return { productIds: await splitProductKey(context, { productId, normalizedKey }, transaction) };
}

async function applyPriceVoiding(context, { id: productId, ...mallPrice }, transaction) {
  await setMallPriceVoided(context, { productId, ...mallPrice }, transaction);
}

export const productActions = [
  {
    name: 'merge_products',
    path: '/products/:id/merge',
    inputShape: { intoProductId: z.guid() },
    apply: applyMerge,
  },
  {
    name: 'split_product',
    path: '/products/:id/split',
    inputShape: { normalizedKey: z.string().min(1) },
    apply: applySplit,
  },
  {
    name: 'void_mall_price',
    path: '/products/:id/void-price',
    inputShape: {
      mallName: z.string().min(1),
      price: z.int32().min(0),
      isVoided: z.boolean().default(true),
    },
    apply: applyPriceVoiding,
  },
];
