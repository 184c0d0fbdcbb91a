import { isEqual, last, noop, pick } from 'es-toolkit';
import { updateRows } from '../core/bulkWrites.js';
import { lockCatalog } from '../core/locks.js';
import { clearUnlinkedDeals } from '../deals/clearUnlinkedDeals.js';
import { deriveDealFields } from '../deals/deriveDealFields.js';
import { matchDeals } from '../products/matchDeals.js';
import { rebuildProducts } from '../products/rebuildProducts.js';
import { moveProductReferences } from './productReferences.js';
import { propagateDealChanges } from './propagateChanges.js';

// Polls wait for the catalog lock while a batch runs, so batches stay small.
const PRODUCT_BATCH_SIZE = 50;
const DEAL_BATCH_SIZE = 200;

const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const SELECT_DEALS = 'SELECT deals.*, board FROM deals JOIN sources ON sources.id = source_id';

async function parseDealsAgain({ db }, storedDeals, transaction) {
  const rows = storedDeals.map((deal) => ({ id: deal.id, ...deriveDealFields(deal, deal.board) }));
  const isChanged = (row, index) => !isEqual(row, pick(storedDeals[index], Object.keys(row)));
  await updateRows(db.Deal, rows.filter(isChanged), transaction);
  return storedDeals.map((previous, index) => ({
    previous,
    deal: { ...previous, ...rows[index] },
  }));
}

async function rematchLinkedDeals(context, cursor, transaction) {
  const products = await context.db.select(
    'SELECT id FROM products WHERE id > $cursor ORDER BY id LIMIT $limit',
    { cursor, limit: PRODUCT_BATCH_SIZE },
    transaction,
  );
  const productIds = products.map(({ id }) => id);
  const deals = await context.db.select(
    `${SELECT_DEALS} WHERE product_id = ANY($productIds::uuid[]) ORDER BY posted_at, sequence`,
    { productIds },
    transaction,
  );
  const changes = await parseDealsAgain(context, deals, transaction);
  const { affectedIds, redirects } = await rebuildProducts(
    context,
    { productIds, changes },
    transaction,
  );
  const dealIds = deals.map(({ id }) => id);
  await clearUnlinkedDeals(context, dealIds, transaction);
  for (const redirect of redirects) await moveProductReferences(context, redirect, transaction);
  return { affectedIds, rowCount: products.length, nextCursor: last(productIds) };
}

async function rematchUnlinkedDeals(context, cursor, transaction) {
  const storedDeals = await context.db.select(
    `${SELECT_DEALS} WHERE product_id IS NULL AND sequence > $cursor ORDER BY sequence LIMIT $limit`,
    { cursor, limit: DEAL_BATCH_SIZE },
    transaction,
  );
  const changes = await parseDealsAgain(context, storedDeals, transaction);
  const deals = changes.map(({ deal }) => deal);
  const affectedIds = await matchDeals(context, deals, transaction);
  return { affectedIds, rowCount: deals.length, nextCursor: last(deals)?.sequence };
}

const PASSES = [
  { rematchBatch: rematchLinkedDeals, firstCursor: NIL_UUID },
  { rematchBatch: rematchUnlinkedDeals, firstCursor: 0 },
];

function runBatch(context, rematchBatch, cursor) {
  return context.db.runTransaction(async (transaction) => {
    await lockCatalog(context, transaction);
    const batch = await rematchBatch(context, cursor, transaction);
    await propagateDealChanges(
      context,
      { productIds: batch.affectedIds, isSilent: true },
      transaction,
    );
    return batch;
  });
}

/** Estimates the sum of the counts that `rematchDeals` reports. */
export async function countRematchRows({ db }) {
  return (await db.Product.count()) + (await db.Deal.count({ where: { productId: null } }));
}

/**
 * Parses and matches every stored deal again, and notifies nobody. Calls `onProgress` with the
 * number of products or deals in each batch. A batch commits whole products, so stopping at any
 * point is safe.
 */
export async function rematchDeals(context, onProgress = noop) {
  for (const { rematchBatch, firstCursor } of PASSES) {
    let batch = await runBatch(context, rematchBatch, firstCursor);
    while (batch.rowCount > 0) {
      onProgress(batch.rowCount);
      batch = await runBatch(context, rematchBatch, batch.nextCursor);
    }
  }
}
