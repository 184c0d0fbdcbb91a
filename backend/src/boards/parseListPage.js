import { uniqBy } from 'es-toolkit';
import { loadHtml } from '../core/http/loadHtml.js';
import { cleanText } from '../core/text.js';
import { parseImageUrl } from './fields/links.js';
import { splitSelection } from './fields/text.js';
import { parsePostTime } from './fields/times.js';
import { isBlindedTitle, isTruncated } from './fields/titles.js';
import { BOARDS, buildPostUrl, getBaseUrl } from './index.js';

const POST_ID = /^([a-z]+-)?\d{1,15}$/;

// If the response ends inside a row, a price of "19,900원" could be parsed as "19".
function isComplete(row) {
  const elements = row.parents().addBack().toArray();
  return elements.some((element) => element.sourceCodeLocation?.endTag);
}

function toPost(board, { time, image, isEnded, ...fields }, now) {
  const title = cleanText(fields.title ?? '');
  if (!POST_ID.test(fields.postId ?? '') || !title) return null;
  return {
    board,
    url: buildPostUrl(board, fields.postId),
    ...fields,
    title,
    postedAt: parsePostTime(time, now) ?? now,
    status: isEnded ? 'ended' : 'active',
    imageUrl: parseImageUrl(image, getBaseUrl(board)),
    isTitleTruncated: isTruncated(title),
    isBlinded: isBlindedTitle(title),
  };
}

/** Parses the deal rows of a list page into posts, in page order. `now` is the time of the fetch. */
export function parseListPage(board, { body, charset }, now) {
  const { rowSelector, parseRow } = BOARDS[board];
  const $ = loadHtml(body, charset, { sourceCodeLocationInfo: true });
  const posts = splitSelection($(rowSelector))
    .filter(isComplete)
    .map(parseRow)
    .map((fields) => fields && toPost(board, fields, now))
    .filter(Boolean);
  return uniqBy(posts, (post) => post.postId);
}
