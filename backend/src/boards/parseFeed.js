import { isValid } from 'date-fns';
import { unescape } from 'es-toolkit';
import { loadHtml } from '../core/http/loadHtml.js';
import { parseImageUrl } from './fields/links.js';
import { getText, loadFragment, splitSelection } from './fields/text.js';
import { isCompletionOf } from './fields/titles.js';

const POST_ID_IN_LINK = /(?:\/|[?&](?:no|document_srl)=)(\d+)(?:[?&#]|$)/;

function parseItem(item) {
  const postedAt = new Date(item.children('pubDate').text());
  const description = loadFragment(item.children('description').text());
  return {
    postId: getText(item.children('link'))?.match(POST_ID_IN_LINK)?.[1],
    // The feeds escape titles twice, and the XML parser undoes one level.
    title: unescape(getText(item.children('title')) ?? ''),
    postedAt: isValid(postedAt) ? postedAt : undefined,
    imageUrl: parseImageUrl(description.find('img').attr('src'), getText(item.children('link'))),
  };
}

/** Parses a board's RSS feed into `{ postId, title, postedAt, imageUrl }` items. */
export function parseFeed({ body, charset }) {
  const $ = loadHtml(body, charset, { xmlMode: true });
  return splitSelection($('item'))
    .map(parseItem)
    .filter((item) => item.postId && item.title);
}

/** Adds to a list's post what only its feed item has: the whole title, the time and an image. */
export function applyFeedItem(post, item) {
  if (!item) return post;
  // A cached feed can predate an edit that the list already shows.
  const hasFullTitle = isCompletionOf(item.title, post.title);
  return {
    ...post,
    ...(hasFullTitle && { title: item.title, isTitleTruncated: false }),
    postedAt: item.postedAt ?? post.postedAt,
    imageUrl: post.imageUrl ?? item.imageUrl,
  };
}
