import { isUndefined, mapValues, omitBy, pick } from 'es-toolkit';
import { isCompletionOf } from '../boards/fields/titles.js';
import { cleanText } from '../core/text.js';

export const MAX_TEXT_LENGTH = 300;

const TEXT_FIELDS = ['title', 'boardCategory', 'boardPrice', 'boardMall', 'boardShipping'];
const VERBATIM_FIELDS = [
  'url',
  'shopUrl',
  'resolvedShopUrl',
  'imageUrl',
  'upvotes',
  'downvotes',
  'sourceComments',
  'commentSummary',
];

const cleanField = (text) => text && cleanText(text.slice(0, MAX_TEXT_LENGTH));

/** Returns `deal` updated with what `post` says. A field that the post leaves undefined is kept. */
export function applyPost(deal, post) {
  const changes = omitBy(
    {
      ...pick(post, VERBATIM_FIELDS),
      ...mapValues(pick(post, TEXT_FIELDS), cleanField),
      postStatus: post.status,
      // Lists give rounded times ("3시간 전") that would move a deal on every poll.
      // A time after the deal was first seen is that of a bump, or of a wrong clock.
      postedAt: post.exactPostedAt <= deal.fetchedAt ? post.exactPostedAt : undefined,
    },
    isUndefined,
  );
  if (post.isTitleTruncated && isCompletionOf(deal.title, changes.title)) {
    changes.title = deal.title;
  }
  if (changes.shopUrl !== undefined && changes.shopUrl !== deal.shopUrl) {
    changes.resolvedShopUrl ??= null;
  }
  return { ...deal, ...changes };
}
