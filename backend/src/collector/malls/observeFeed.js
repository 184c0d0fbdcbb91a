import { range, Semaphore } from 'es-toolkit';
import { parseFeed } from '../../malls/feeds/parseFeed.js';
import { detachMissingItems } from '../../observations/observedItems.js';
import { downloadFeed } from './downloadFeed.js';
import { FeedReport } from './feedReport.js';
import { storeItems, withdrawOffers } from './storeItems.js';

export const FEED_BATCH_SIZE = 500;
const MAX_BATCH_SIZE = 1000;
// While PostgreSQL writes one batch, the process parses and prices the next.
const CONCURRENT_BATCH_COUNT = 3;

// Shared by all feeds of the process, so that they leave database connections for polls and alerts.
const batchSlots = new Semaphore(CONCURRENT_BATCH_COUNT);

/** Keeps adjacent variants of an item in one batch, where they compete for its offer. */
async function* batchItems(rows, mallName, report) {
  const items = [];
  for await (const row of rows) {
    if (row.error) {
      report.addInvalidRow(row);
      continue;
    }
    report.addItem(row.item);
    const isVariant = row.item.itemKey === items.at(-1)?.itemKey;
    if (items.length >= (isVariant ? MAX_BATCH_SIZE : FEED_BATCH_SIZE)) yield items.splice(0);
    items.push({ ...row.item, mallName });
  }
  if (items.length > 0) yield items;
}

/** Stops at the first failure, and rethrows it once the batches in progress have ended. */
async function storeConcurrently(batches, storeBatch) {
  async function consumeBatches() {
    for await (const items of batches) {
      await batchSlots.acquire();
      await storeBatch(items).finally(() => batchSlots.release());
    }
  }
  const consumers = range(CONCURRENT_BATCH_COUNT).map(consumeBatches);
  await Promise.allSettled(consumers);
  await Promise.all(consumers);
}

async function withdrawMissingItems(context, { feedId, since }, report) {
  const criteria = {
    feedId,
    since,
    keptItemKeys: [...report.invalidItemKeys],
    limit: FEED_BATCH_SIZE,
  };
  async function withdrawBatch(transaction) {
    const rows = await detachMissingItems(context, criteria, transaction);
    const offers = rows.filter((row) => row.productId !== null);
    await withdrawOffers(context, offers, transaction);
    return { hasMore: rows.length === FEED_BATCH_SIZE, offerCount: offers.length };
  }

  let batch;
  do {
    batch = await context.db.runTransaction(withdrawBatch);
    report.addCounts({ 'sold-out': batch.offerCount });
  } while (batch.hasMore);
}

/**
 * Streams a feed into the database, one transaction a batch. A full feed is the mall's whole
 * catalogue, so once it has been parsed to its end the items that it no longer lists are withdrawn.
 */
export async function observeFeed(context, target, abortSignal) {
  const { format, encoding, isSummary } = target.feedOptions;
  const feedId = isSummary ? null : target.id;
  const startedAt = context.clock.now();
  const report = new FeedReport(target.feedExtent);

  async function storeBatch(items) {
    abortSignal?.throwIfAborted();
    report.addCounts(await storeItems(context, items, feedId));
  }
  await downloadFeed(context, target, (stream) => {
    const rows = parseFeed(stream, { format, encoding, now: startedAt });
    return storeConcurrently(batchItems(rows, target.mallName, report), storeBatch);
  });

  if (!isSummary && !report.isPossiblyCutOff()) {
    await withdrawMissingItems(context, { feedId, since: startedAt }, report);
  }
  const error = report.rowErrors.join('\n') || undefined;
  return { counts: report.counts, feedExtent: report.extent, error };
}
