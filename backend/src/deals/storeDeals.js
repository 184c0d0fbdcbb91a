import { randomUUID } from 'node:crypto';
import { min } from 'date-fns';
import { groupBy, isEqual, keyBy, partition, pick, sortBy } from 'es-toolkit';
import { updateRows, upsertRows } from '../core/bulkWrites.js';
import { applyPost } from './applyPost.js';
import { deriveDealFields } from './deriveDealFields.js';

const SOURCE_FIELD_DEFAULTS = {
  url: null,
  title: '',
  postedAt: null,
  postStatus: 'active',
  shopUrl: null,
  resolvedShopUrl: null,
  imageUrl: null,
  boardCategory: null,
  boardPrice: null,
  boardMall: null,
  boardShipping: null,
  upvotes: 0,
  downvotes: null,
  sourceComments: 0,
  commentSummary: null,
};

const getPostKey = ({ board, postId }) => `${board}/${postId}`;

async function findStoredDeals({ db }, posts, transaction) {
  const deals = await db.select(
    `SELECT deals.*, post.board, post.post_id
     FROM unnest($boards::text[], $postIds::text[]) AS post(board, post_id)
     JOIN sources USING (board)
     JOIN deals ON source_id = sources.id AND source_post_id = post.post_id`,
    { boards: posts.map((post) => post.board), postIds: posts.map((post) => post.postId) },
    transaction,
  );
  return keyBy(deals, getPostKey);
}

/** A posting time in the future would keep the deal at the top of the feed. */
function createBlankDeal({ postedAt }, now) {
  return { ...SOURCE_FIELD_DEFAULTS, postedAt: min([postedAt, now]), fetchedAt: now };
}

function computeFields(previous, versions, now) {
  const [{ board }] = versions;
  const deal = versions.reduce(applyPost, previous ?? createBlankDeal(versions[0], now));
  return { ...pick(deal, Object.keys(SOURCE_FIELD_DEFAULTS)), ...deriveDealFields(deal, board) };
}

/**
 * Inserts unknown posts and updates known ones. A known post needs only `board` and `postId`.
 * The caller must hold the catalog lock.
 *
 * @returns {Promise<{deal: object, previous: object | undefined}[]>} The deals that changed.
 */
export async function storeDeals(context, { posts, isSilent }, transaction) {
  const { db, clock } = context;
  const sources = keyBy(await db.Source.findAll({ raw: true, transaction }), (row) => row.board);
  const storedDeals = await findStoredDeals(context, posts, transaction);

  const now = clock.now();
  const createIdentity = ({ board, postId }) => ({
    id: randomUUID(),
    sourceId: sources[board].id,
    sourcePostId: postId,
    fetchedAt: now,
    isSilent,
  });

  const writes = Object.entries(groupBy(posts, getPostKey))
    .map(([postKey, versions]) => {
      const previous = storedDeals[postKey];
      const identity = previous ? { id: previous.id } : createIdentity(versions[0]);
      return { previous, row: { ...identity, ...computeFields(previous, versions, now) } };
    })
    .filter(({ previous, row }) => !previous || !isEqual(row, pick(previous, Object.keys(row))));

  const [updates, inserts] = partition(writes, ({ previous }) => Boolean(previous));
  const getRow = ({ row }) => row;
  await upsertRows(db.Deal, sortBy(inserts.map(getRow), ['postedAt']), transaction);
  await updateRows(db.Deal, updates.map(getRow), transaction);

  const unmatched = { productId: null, isProductLocked: false };
  return writes.map(({ previous, row }) => ({
    previous,
    deal: { ...(previous ?? unmatched), ...row },
  }));
}
