import { forEachConcurrently } from '../../core/concurrency.js';
import { THREAD_POOL_CAPACITY } from '../../core/threadPool.js';
import { dropSupersededRows } from '../../malls/feeds/dropSupersededRows.js';
import { parseFeed } from '../../malls/feeds/parseFeed.js';
import { downloadFeed } from './downloadFeed.js';
import { FeedReport } from './feedReport.js';
import { recordBatchInThread } from './recordBatch.js';
import { prepareBatch } from './storeItems.js';
import { withdrawMissingItems } from './withdrawMissingItems.js';

export const FEED_BATCH_SIZE = 200;
const MAX_BATCH_SIZE = 1000;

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
    items.push({ mallName, ...row.item });
  }
  if (items.length > 0) yield items;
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

  async function* prepareBatches(stream) {
    const allRows = parseFeed(stream, { format, encoding, now: startedAt });
    const rows = isSummary ? dropSupersededRows(allRows) : allRows;
    for await (const items of batchItems(rows, target.mallName, report)) {
      abortSignal?.throwIfAborted();
      yield prepareBatch(context, items);
    }
  }
  await downloadFeed(context, target, (stream) =>
    forEachConcurrently(prepareBatches(stream), THREAD_POOL_CAPACITY, async (batch) => {
      report.addCounts(await recordBatchInThread(context, batch, feedId));
    }),
  );

  if (!isSummary && !report.isPossiblyCutOff()) {
    const criteria = { feedId, since: startedAt, keptItemKeys: [...report.invalidItemKeys] };
    report.addCounts({ 'sold-out': await withdrawMissingItems(context, criteria) });
  }
  const error = report.rowErrors.join('\n') || undefined;
  return { counts: report.counts, feedExtent: report.extent, error };
}
