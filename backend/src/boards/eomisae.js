import { getLinkTarget } from './fields/links.js';
import { getCount, getText, getTextWithout, splitSelection } from './fields/text.js';

const ORIGIN = 'https://eomisae.co.kr';
const POST_LINK = /(?:\/(?:fs|os|rt)\/|document_srl=)(\d+)/;
const SECTION_IN_LINK = /(?:\/|mid=)(fs|os|rt)\b/;
// New posts are members-only for some minutes, and show this in place of their title.
const LOCKED_TITLE = /전체 공개로 전환됩니다|미달 조건/;

// Post ids are unique across the three sections.
const buildPostUrl = (postId, section = 'fs') => `${ORIGIN}/${section}/${postId}`;

function defineSection(name, { hasFeed }) {
  return {
    listUrl: `${ORIGIN}/${name}`,
    pageUrlPrefix: `${ORIGIN}/index.php?mid=${name}&page=`,
    feedUrl: hasFeed ? `${ORIGIN}/${name}/rss` : undefined,
    isDatedByFeed: hasFeed,
  };
}

function parseRow(row) {
  const titleLink = row.find('h3 a');
  const title = getText(titleLink);
  const href = titleLink.attr('href');
  if (!title || !href || LOCKED_TITLE.test(title)) return null;

  const postId = href.match(POST_LINK)?.[1];
  const getCountAfter = (iconSelector) => getCount(row.find(iconSelector).parent()) ?? 0;
  return {
    postId,
    title,
    url: buildPostUrl(postId, href.match(SECTION_IN_LINK)?.[1]),
    time: getText(row.find('.cate + span, .card_content > p > span:not(.cate)')),
    upvotes: getCountAfter('.ion-ios-heart'),
    sourceComments: getCountAfter('.ion-ios-chatbubble'),
    boardCategory: getText(row.find('.cate'))?.replace(/,$/, ''),
    image: row.find('img.tmb').attr('src'),
  };
}

function parsePost($) {
  const heading = $('#D_ ._hd h2');
  const title = getText(heading.find('a.pjax')) ?? getTextWithout(heading, 'span');
  if (title && LOCKED_TITLE.test(title)) return null;
  return {
    title,
    time: $('meta[property$="article:published_time"]').attr('content'),
    body: $('article .rhymix_content').not('#C_ *'),
    shopUrl: getLinkTarget($('td.extra_url a')),
    // The counter beside this one, #vm_b_count, is "I bought it" and not down votes.
    upvotes: getCount($('#vm_v_count')),
    comments: splitSelection($('#C_ ._comment')).map((item) => item.find('.rhymix_content')),
  };
}

/** @type {import('./index.js').Board} */
export const eomisae = {
  sections: [
    defineSection('fs', { hasFeed: true }),
    defineSection('os', { hasFeed: false }),
    defineSection('rt', { hasFeed: true }),
  ],
  buildPostUrl,
  rowSelector: '.card_el',
  parseRow,
  parsePost,
  isDeletedPage: ($, status) => status === 404,
};
