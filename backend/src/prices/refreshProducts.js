import { chunk, uniq } from 'es-toolkit';
import { updateRows, upsertRows } from '../core/bulkWrites.js';
import { loadStoredProducts } from './loadStoredProducts.js';
import { planProductWrites } from './planProductWrites.js';
import { storePricePoints } from './storePricePoints.js';

const BATCH_SIZE = 500;

async function deleteRows(model, productIds, transaction) {
  if (productIds.length > 0) await model.destroy({ where: { productId: productIds }, transaction });
}

async function applyPlans(context, plans, transaction) {
  const { db } = context;
  const collectRows = (field) => plans.flatMap((plan) => plan[field]);

  await storePricePoints(
    context,
    { points: collectRows('points'), rewrittenIds: collectRows('rewrittenIds') },
    transaction,
  );
  await updateRows(db.Product, collectRows('products'), transaction);
  await updateRows(db.Deal, collectRows('deals'), transaction);
  await upsertRows(db.Verdict, collectRows('verdicts'), transaction);
  await deleteRows(db.Verdict, collectRows('removedVerdictIds'), transaction);
  await upsertRows(db.PriceDrop, collectRows('drops'), transaction);
  await deleteRows(db.PriceDrop, collectRows('removedDropIds'), transaction);
  await upsertRows(db.PriceRefresh, collectRows('refreshes'), transaction);
}

/**
 * Brings the products' price points, lows, verdicts and drops, and their deals' badges, up to
 * date. The result depends only on the stored deals and offers and on the time, so a correction
 * is an edit of those followed by this call.
 */
export async function refreshProducts(context, productIds, transaction) {
  for (const batchIds of chunk(uniq(productIds).sort(), BATCH_SIZE)) {
    const storedProducts = await loadStoredProducts(context, batchIds, transaction);
    const now = context.clock.now();
    const plans = storedProducts.map((stored) => planProductWrites(stored, now));
    await applyPlans(context, plans, transaction);
  }
}
