import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { isValid } from 'date-fns';
import fc from 'fast-check';
import { renderFeed } from '../../../dev/simulator/boards/rendering.js';
import { FETCHED_AT, renderListPage, renderPostPage, SAMPLE_POST } from '../../test/boardPages.js';
import { BOARD_NAMES } from './index.js';
import { parseFeed } from './parseFeed.js';
import { parseListPage } from './parseListPage.js';
import { parsePostPage } from './parsePostPage.js';

const RUN_OPTIONS = { seed: 20270108, numRuns: 150 };
const PRICE_FIELDS = ['title', 'boardPrice', 'boardShipping'];
const INSERTIONS = [
  '',
  '<',
  '"',
  '\0',
  '-',
  '<!--',
  '</div>',
  '</table>',
  '<script>',
  '&#xD800;',
  '9'.repeat(30),
];

function createTruncationArbitrary(body) {
  // Random offsets seldom fall inside a price, where a cut does the most harm.
  const priceOffsets = [...body.toString('latin1').matchAll(/19,900|2,500/g)].map(
    (match) => match.index + 4,
  );
  return fc
    .oneof(fc.nat(body.length), fc.constantFrom(...priceOffsets))
    .map((length) => body.subarray(0, length));
}

function createCorruptionArbitrary(body) {
  const edit = fc.record({
    offset: fc.noBias(fc.nat(body.length)),
    deleteCount: fc.nat(60),
    insertion: fc.oneof(fc.constantFrom(...INSERTIONS), fc.uint8Array()),
  });
  const applyEdit = (bytes, { offset, deleteCount, insertion }) =>
    Buffer.concat([
      bytes.subarray(0, offset),
      Buffer.from(insertion),
      bytes.subarray(offset + deleteCount),
    ]);
  return fc.array(edit, { minLength: 1 }).map((edits) => edits.reduce(applyEdit, body));
}

function assertOriginalPrices(post) {
  for (const field of PRICE_FIELDS.filter((name) => post[name] !== undefined)) {
    assert.equal(post[field], SAMPLE_POST[field]);
  }
}

function assertStorable(post) {
  const { upvotes = 0, downvotes = 0, sourceComments = 0 } = post;
  for (const count of [upvotes, downvotes, sourceComments]) {
    assert.ok(Number.isInteger(count) && count >= 0 && count < 2 ** 31);
  }
  for (const url of [post.url, post.shopUrl, post.imageUrl].filter(Boolean)) {
    assert.match(url, /^https?:\/\//);
  }
  for (const text of Object.values(post).filter((value) => typeof value === 'string')) {
    assert.ok(text.isWellFormed() && !text.includes('\0'));
  }
  assert.ok(isValid(post.postedAt ?? post.exactPostedAt ?? FETCHED_AT));
}

function describeDamagedPages(name, body, parsePosts) {
  const checkPosts = (arbitrary, assertPost) =>
    fc.assert(
      fc.property(arbitrary, (bytes) => parsePosts({ body: bytes }).forEach(assertPost)),
      RUN_OPTIONS,
    );

  describe(`a damaged ${name}`, () => {
    it('gives no partial title or price when it is cut off', () => {
      checkPosts(createTruncationArbitrary(body), assertOriginalPrices);
    });

    it('gives only storable values when bytes are replaced', () => {
      checkPosts(createCorruptionArbitrary(body), assertStorable);
    });
  });
}

for (const board of BOARD_NAMES) {
  const list = renderListPage(board, [{ postId: '7002' }, { postId: '7001' }]);
  describeDamagedPages(`${board} list`, list.body, (page) =>
    parseListPage(board, page, FETCHED_AT),
  );
  describeDamagedPages(`${board} post`, renderPostPage(board).body, (page) => [
    parsePostPage(board, page, FETCHED_AT) ?? {},
  ]);
}

const feed = renderFeed([SAMPLE_POST], ({ postId }) => `https://eomisae.co.kr/fs/${postId}`);
describeDamagedPages('feed', Buffer.from(String(feed)), parseFeed);
