import { BOARDS } from '../../boards/index.js';
import { parseCommentResponse, parsePostPage } from '../../boards/parsePostPage.js';
import { FetchError } from '../../core/http/fetchError.js';
import { lockCatalog } from '../../core/locks.js';
import { isShortLink } from '../../malls/links/isShortLink.js';
import { unwrapLink } from '../../malls/links/unwrapLink.js';
import { summarizeComments } from '../../verdicts/summarizeComments.js';
import { recordPostCodes } from '../codes/postCodes.js';
import { ingestPosts } from '../ingestPosts.js';
import { ignoreFetchError } from './ignoreFetchError.js';
import { reconcilePostPage } from './snapshots.js';
import { findStoredPost } from './storedPosts.js';

async function fetchCommentTexts(context, { board, postId }) {
  const url = BOARDS[board].commentApi?.buildUrl(postId);
  const response = url && (await ignoreFetchError(context, context.fetcher.fetchPage(url)));
  return response && parseCommentResponse(board, response);
}

async function resolveShopUrl(context, shopUrl, stored) {
  const isResolved = shopUrl === stored.shopUrl && stored.resolvedShopUrl !== null;
  if (isResolved || !isShortLink(shopUrl)) return undefined;
  const request = context.fetcher.resolveShortLink(shopUrl, isShortLink);
  return unwrapLink(await ignoreFetchError(context, request)) ?? undefined;
}

async function fetchPost(context, { board, postId }, stored) {
  const page = await context.fetcher.fetchPage(stored.url);
  const details = parsePostPage(board, page, context.clock.now());
  // A redirect to a missing login or notice page says nothing about the post.
  const isMissingRedirectTarget = page.status === 404 && page.url !== stored.url;
  if (!details || isMissingRedirectTarget) {
    throw new FetchError('unrecognized', `${stored.url} is not a post (status=${page.status})`);
  }
  if (details.status === 'deleted') return { board, postId, ...details };

  const commentTexts =
    details.commentTexts ?? (await fetchCommentTexts(context, { board, postId }));
  return {
    board,
    postId,
    ...details,
    commentSummary: commentTexts && summarizeComments(commentTexts),
    resolvedShopUrl: await resolveShopUrl(context, details.shopUrl, stored),
  };
}

async function storePost(context, post, transaction) {
  await lockCatalog(context, transaction);
  const stored = await findStoredPost(context, post, transaction);
  const { changes, pageSnapshot } = reconcilePostPage(post, stored);
  await ingestPosts(context, { posts: [changes] }, transaction);
  await recordPostCodes(context, post, transaction);

  const { sourceId, sourcePostId } = stored;
  await context.db.TrackedPost.update(
    { pageSnapshot },
    { where: { sourceId, sourcePostId }, transaction },
  );
}

/**
 * Updates the deal `{ board, postId }` from the post's own page, or throws a `FetchError` if that
 * page is unavailable. Does nothing for a deal that no poll has seen, such as imported history.
 */
export async function visitPost(context, reference) {
  const stored = await findStoredPost(context, reference);
  if (!stored?.listSnapshot) return;
  const post = await fetchPost(context, reference, stored);
  await context.db.runTransaction((transaction) => storePost(context, post, transaction));
}
