import { isChallengePage } from '../core/http/isChallengePage.js';
import { loadHtml } from '../core/http/loadHtml.js';
import { cleanText } from '../core/text.js';
import { findShopLink, parseImageUrl } from './fields/links.js';
import { getMultilineText, splitSelection } from './fields/text.js';
import { parsePostTime } from './fields/times.js';
import { isBlindedTitle } from './fields/titles.js';
import { BOARDS, getBaseUrl } from './index.js';

function findBodyImage(board, body) {
  return splitSelection(body.find('img[src]'))
    .map((image) => parseImageUrl(image.attr('src'), getBaseUrl(board)))
    .find(Boolean);
}

function toPostDetails(board, { title, time, isEnded, body, comments, ...fields }, now) {
  return {
    ...fields,
    status: isEnded ? 'ended' : 'active',
    title: cleanText(title ?? '') || undefined,
    exactPostedAt: parsePostTime(time, now),
    shopUrl: fields.shopUrl ?? findShopLink(body),
    imageUrl: findBodyImage(board, body),
    bodyText: getMultilineText(body),
    commentTexts: comments?.map(getMultilineText),
  };
}

/**
 * Parses a post's own page. Returns null if the page is neither a post nor the board's notice that
 * the post is gone. A field that the page does not state is undefined.
 *
 * `bodyText` and `commentTexts` belong to their writers: derive from them, but never store them.
 *
 * @returns {{ status: 'active' | 'ended' | 'deleted', title?: string, exactPostedAt?: Date,
 *   shopUrl?: string, imageUrl?: string, upvotes?: number, downvotes?: number,
 *   sourceComments?: number, boardPrice?: string, boardMall?: string, boardShipping?: string,
 *   discountCode?: string, bodyText?: string, commentTexts?: string[] } | null}
 */
export function parsePostPage(board, { status = 200, body, charset }, now) {
  const { parsePost, isDeletedPage } = BOARDS[board];
  const $ = loadHtml(body, charset);
  if (isChallengePage($)) return null;

  const fields = status === 200 ? parsePost($) : null;
  if (fields?.title && isBlindedTitle(fields.title)) return { status: 'deleted' };
  if (fields?.body.length > 0) {
    return toPostDetails(board, { ...fields, body: fields.body.first() }, now);
  }
  // The body follows the title and the price, so without it they may have been cut off.
  if (fields?.shopUrl)
    return { status: fields.isEnded ? 'ended' : 'active', shopUrl: fields.shopUrl };
  return !fields?.title && isDeletedPage($, status) ? { status: 'deleted' } : null;
}

/** Parses the answer of a board's `commentApi` into comment texts, or returns undefined. */
export function parseCommentResponse(board, { body }) {
  return BOARDS[board].commentApi.parseResponse(body.toString())?.map(getMultilineText);
}
