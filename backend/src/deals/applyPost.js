import { isUndefined, mapValues, omitBy, pick } from 'es-toolkit';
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

function isTruncatedCopy(title, knownTitle) {
  return knownTitle.startsWith(title.replace(/\s*(\.{2,}|…)$/, ''));
}

/** Returns `deal` updated with what `post` says. A field that the post leaves undefined is kept. */
export function applyPost(deal, post) {
  const changes = omitBy(
    {
      ...pick(post, VERBATIM_FIELDS),
      ...mapValues(pick(post, TEXT_FIELDS), cleanField),
      postStatus: post.status,
      // Lists give rounded times ("3시간 전") that would move a deal on every poll.
      postedAt: post.exactPostedAt,
    },
    isUndefined,
  );
  if (post.isTitleTruncated && isTruncatedCopy(changes.title, deal.title)) {
    changes.title = deal.title;
  }
  if (changes.shopUrl !== undefined && changes.shopUrl !== deal.shopUrl) {
    changes.resolvedShopUrl ??= null;
  }
  return { ...deal, ...changes };
}
