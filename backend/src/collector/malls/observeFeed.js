import { FeedError } from '../../malls/feeds/feedError.js';
import { parseFeed } from '../../malls/feeds/parseFeed.js';
import { detachMissingItems } from '../../observations/observedItems.js';
import { renewLease } from '../../observations/targetQueue.js';
import { HOST_LEASE_TIMEOUT_MS } from './fetchMallPage.js';
import { storeItems, withdrawOffers } from './storeItems.js';

export const FEED_BATCH_SIZE = 500;
const MAX_REPORTED_ROW_COUNT = 20;

function createFeedReport() {
  return {
    counts: { 'invalid-row': 0 },
    extent: { itemCount: 0, lastItemKey: null },
    hasPreviousLastItem: false,
    invalidItemKeys: new Set(),
    rowErrors: [],
  };
}

function reportInvalidRow(report, { line, error, itemKey }) {
  report.counts['invalid-row'] += 1;
  if (itemKey) report.invalidItemKeys.add(itemKey);
  if (report.rowErrors.length < MAX_REPORTED_ROW_COUNT)
    report.rowErrors.push(`line ${line}: ${error}`);
}

async function* batchValidRows(rows, { mallName, feedExtent }, report) {
  const items = [];
  for await (const { item, ...invalidRow } of rows) {
    if (!item) {
      reportInvalidRow(report, invalidRow);
      continue;
    }
    report.extent = { itemCount: report.extent.itemCount + 1, lastItemKey: item.itemKey };
    report.hasPreviousLastItem ||= item.itemKey === feedExtent?.lastItemKey;
    items.push({ ...item, mallName });
    if (items.length === FEED_BATCH_SIZE) yield items.splice(0);
  }
  if (items.length > 0) yield items;
}

async function storeFeed(context, target, { status, body }, abortSignal) {
  if (status !== 200) throw new FeedError(`${target.host} answered status=${status}`);

  const report = createFeedReport();
  const feedId = target.feedOptions.isSummary ? null : target.id;
  const rows = parseFeed(body, { ...target.feedOptions, now: context.clock.now() });
  for await (const items of batchValidRows(rows, target, report)) {
    abortSignal?.throwIfAborted();
    const counts = await storeItems(context, items, feedId);
    for (const [outcome, count] of Object.entries(counts)) {
      report.counts[outcome] = (report.counts[outcome] ?? 0) + count;
    }
    await renewLease(context, target);
  }
  return report;
}

/**
 * A text feed that is cut at a line end is still well-formed. What gives it away is that it is
 * shorter than last time and has lost its last item.
 */
function isPossiblyCutOff({ extent, hasPreviousLastItem }, previousExtent) {
  const isShorter = extent.itemCount < (previousExtent?.itemCount ?? Infinity);
  return extent.itemCount === 0 || (isShorter && !hasPreviousLastItem);
}

async function withdrawMissingItems(context, criteria) {
  async function withdrawBatch(transaction) {
    const rows = await detachMissingItems(
      context,
      { ...criteria, limit: FEED_BATCH_SIZE },
      transaction,
    );
    const offers = rows.filter((row) => row.productId !== null);
    await withdrawOffers(context, offers, transaction);
    return { hasMore: rows.length === FEED_BATCH_SIZE, offerCount: offers.length };
  }

  let withdrawnCount = 0;
  let batch;
  do {
    batch = await context.db.runTransaction(withdrawBatch);
    withdrawnCount += batch.offerCount;
  } while (batch.hasMore);
  return withdrawnCount;
}

/**
 * Streams a feed into the database, one transaction a batch. A full feed is the mall's whole
 * catalogue, so once it has been read to its end the items that it no longer lists are withdrawn.
 */
export async function observeFeed(context, target, abortSignal) {
  const since = context.clock.now();
  const report = await context.fetcher.fetchStream(
    target.url,
    (response) => storeFeed(context, target, response, abortSignal),
    { leaseTimeoutMs: HOST_LEASE_TIMEOUT_MS },
  );

  const { counts, extent, rowErrors } = report;
  if (!target.feedOptions.isSummary && !isPossiblyCutOff(report, target.feedExtent)) {
    const keptItemKeys = [...report.invalidItemKeys];
    counts['sold-out'] += await withdrawMissingItems(context, {
      feedId: target.id,
      since,
      keptItemKeys,
    });
  }
  return { counts, feedExtent: extent, error: rowErrors.join('\n') || undefined };
}
