import { ingestPosts } from '../src/collector/ingestPosts.js';

let lastPostId = 1000;

export function buildPost({ clock }, fields = {}) {
  lastPostId += 1;
  const postId = fields.postId ?? String(lastPostId);
  return {
    board: 'ppomppu',
    postId,
    title: `[G마켓] 시험용 상품 A${postId} (10,000원/무료)`,
    url: `https://board.example/${postId}`,
    postedAt: clock.now(),
    ...fields,
  };
}

/** Ingests one post per item of `fieldsList` and returns the stored deals in the same order. */
export async function createDeals(context, fieldsList, { isSilent = false } = {}) {
  const { db } = context;
  const posts = fieldsList.map((fields) => buildPost(context, fields));
  await db.runTransaction((transaction) => ingestPosts(context, { posts, isSilent }, transaction));

  const deals = await db.select(
    `SELECT deals.*, board FROM deals JOIN sources ON sources.id = source_id
     WHERE source_post_id = ANY($postIds::text[])`,
    { postIds: posts.map((post) => post.postId) },
  );
  return posts.map(({ board, postId }) =>
    deals.find((deal) => deal.board === board && deal.sourcePostId === postId),
  );
}

export async function createDeal(context, fields, options) {
  const [deal] = await createDeals(context, [fields], options);
  return deal;
}
