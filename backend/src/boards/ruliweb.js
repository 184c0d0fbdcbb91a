import { findJsonLdNode } from './fields/jsonLd.js';
import { getLinkTarget } from './fields/links.js';
import { getCount, getText, getTextWithout, splitSelection } from './fields/text.js';

const LIST_URL = 'https://bbs.ruliweb.com/market/board/1020';

function parseRow(row) {
  const titleLink = row.find('a.subject_link');
  return {
    postId: getText(row.find('td.id')),
    title: getTextWithout(titleLink, '.num_reply'),
    time: getText(row.find('td.time')),
    isEnded: /종료|품절/.test(titleLink.prevAll('span').text()),
    upvotes: getCount(row.find('td.recomd')) ?? 0,
    sourceComments: getCount(row.find('.num_reply')) ?? 0,
    boardCategory: getText(row.find('td.divsn a')),
  };
}

function parsePost($) {
  const posting = findJsonLdNode($, 'DiscussionForumPosting');
  return {
    title: getText($('.subject_inner_text')) ?? posting.headline,
    time: posting.datePublished ?? getText($('.regdate')),
    body: $('.view_content'),
    shopUrl: getLinkTarget($('.source_url a')),
    upvotes: getCount($('.like_value')),
    downvotes: getCount($('.dislike_value')),
    sourceComments: getCount($('.comment_count .reply_count')),
    comments: splitSelection($('.comment_view.normal tr.comment_element[id^="ct_"] span.text')),
  };
}

/** @type {import('./index.js').Board} */
export const ruliweb = {
  sections: [{ listUrl: LIST_URL, pageUrlPrefix: `${LIST_URL}?page=`, feedUrl: `${LIST_URL}/rss` }],
  buildPostUrl: (postId) => `${LIST_URL}/read/${postId}`,
  rowSelector: 'tr.table_body:not(.notice, .best)',
  parseRow,
  parsePost,
  isDeletedPage: ($, status) =>
    status === 200 && /게시글이 없습니다/.test(getTextWithout($('html'), 'tr.table_body') ?? ''),
};
