import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { FEED_RENDERERS } from '../../../../dev/simulator/malls/feeds.js';
import { collectFeedRows } from '../../../test/mallFeeds.js';
import { FeedError } from './feedError.js';
import { FEED_FORMATS, parseFeed } from './parseFeed.js';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 300 };
const PRICE = 487_300;
const ITEMS = [1, 2, 3].map((id) => ({
  id,
  url: `https://tea.example/view?no=${id}`,
  name: '울트라 모니터',
  price: PRICE,
  inStock: true,
}));
const JUNK = ['\t', '\n', '\r', '"', '<', '&', '>>>', '\0', '</item>', '<<<ftend>>>', '😀'];

async function assertNoInventedPrice(bytes, format) {
  try {
    for await (const { item } of parseFeed([bytes], { format, now: new Date(0) })) {
      if (item) assert.equal(item.price, PRICE);
    }
  } catch (error) {
    if (!(error instanceof FeedError)) throw error;
  }
}

function checkDamagedFeeds(format, feedArbitrary) {
  const property = fc.asyncProperty(feedArbitrary, (feed) =>
    assertNoInventedPrice(Buffer.from(feed), format),
  );
  return fc.assert(property, PROPERTY_OPTIONS);
}

function* generateEndlessLine() {
  while (true) yield Buffer.alloc(65_536, 'a');
}

for (const format of FEED_FORMATS) {
  describe(`a damaged ${format} feed`, () => {
    const text = FEED_RENDERERS[format](ITEMS);
    const bytes = Buffer.from(text);

    it('gives no wrong price when it is cut at any byte', async () => {
      await checkDamagedFeeds(
        format,
        fc.nat(bytes.length).map((length) => bytes.subarray(0, length)),
      );
    });

    it('gives no wrong price when a title holds unescaped syntax and numbers', async () => {
      const junkArbitrary = fc.string({ unit: fc.constantFrom(...JUNK, '500') });
      await checkDamagedFeeds(
        format,
        junkArbitrary.map((junk) => text.replace('모니터', junk)),
      );
    });

    it('gives no wrong price when it is random bytes', async () => {
      await checkDamagedFeeds(format, fc.uint8Array({ maxLength: 500 }));
    });

    it('is rejected when a record never ends', async () => {
      await assert.rejects(collectFeedRows(generateEndlessLine(), { format }), FeedError);
    });

    it('fails with the error of a broken download', async () => {
      async function* generateChunks() {
        yield bytes;
        throw new Error('connection reset');
      }
      await assert.rejects(collectFeedRows(generateChunks(), { format }), /connection reset/);
    });
  });
}
