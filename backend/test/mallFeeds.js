import { parseFeed } from '../src/malls/feeds/parseFeed.js';

const FEED_TIME = new Date('2027-01-08T12:00:00+09:00');

/** Parses a feed given as text or as an iterable of Buffers, and returns all of its rows. */
export async function collectFeedRows(source, options) {
  const chunks = typeof source === 'string' ? [Buffer.from(source)] : source;
  const rows = [];
  for await (const row of parseFeed(chunks, { now: FEED_TIME, ...options })) rows.push(row);
  return rows;
}

/** Renders records that have the same keys as tab-separated lines under a header. */
export function renderTsv(...records) {
  const rows = [Object.keys(records[0]), ...records.map(Object.values)];
  return rows.map((cells) => `${cells.join('\t')}\n`).join('');
}
