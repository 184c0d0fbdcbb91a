import { getLinkTarget } from './fields/links.js';
import { getCount, getText, parseCount, splitSelection } from './fields/text.js';

const LIST_URL = 'https://www.clien.net/service/board/jirum';

function parseRow(row) {
  const subject = row.find('.list_subject');
  return {
    postId: row.attr('data-board-sn'),
    title: subject.attr('title') ?? getText(subject.find('a')),
    time: getText(row.find('.timestamp')),
    isEnded: row.hasClass('sold_out') || getText(row.find('.icon_info')) === '품절',
    upvotes: getCount(row.find('.list_symph em, .list_votes')) ?? 0,
    sourceComments: parseCount(row.attr('data-comment-count')) ?? 0,
    boardCategory: getText(row.find('.icon_keyword')),
    image: row.find('a.list_thumbnail img').attr('src'),
  };
}

function parsePost($) {
  const heading = $('h3.post_subject');
  return {
    title: getText(heading.children('span:not([class])')),
    body: $('.post_article'),
    shopUrl: getLinkTarget($('.attached_link a')),
    sourceComments: getCount(heading.find('.post_reply')),
    comments: splitSelection($('.comment_row .comment_view')),
  };
}

/** @type {import('./index.js').Board} */
export const clien = {
  // robots.txt discourages query strings, so there is no paging. One page covers several days.
  sections: [{ listUrl: LIST_URL }],
  buildPostUrl: (postId) => `${LIST_URL}/${postId}`,
  rowSelector: '.list_item.jirum[data-board-sn]:not(.notice, .hongbo)',
  parseRow,
  parsePost,
  isDeletedPage: ($, status) => status === 404,
};
