import { getLinkTarget } from './fields/links.js';
import { findLabeledCell } from './fields/tables.js';
import { getCount, getText, getTextWithout, splitSelection } from './fields/text.js';

const LIST_URL = 'https://arca.live/b/hotdeal';

// The thumbnails are left out: their signed URLs expire after an hour.
function parseRow(row) {
  const titleLink = row.find('a.hybrid-title');
  return {
    postId: titleLink.attr('href')?.match(/\/b\/hotdeal\/(\d+)/)?.[1],
    title: getTextWithout(titleLink, '.info, .comment-count, .media-icon'),
    time: row.find('time').attr('datetime'),
    isEnded: row.find('.deal-close').length > 0,
    upvotes: getCount(row.find('.col-rate')) ?? 0,
    sourceComments: getCount(row.find('.comment-count')) ?? 0,
    boardCategory: getText(row.find('a.badge')),
    boardPrice: getText(row.find('.deal-price')),
    boardMall: getText(row.find('.deal-store')),
    boardShipping: getText(row.find('.deal-delivery')),
  };
}

function parsePost($) {
  const heading = $('.title-row .title');
  const table = $('table.article-options');
  return {
    // The heading appends price and shipping to the name, which the list shows on its own.
    title: getText(findLabeledCell(table, '상품명')) ?? getTextWithout(heading, '.badge'),
    isEnded: heading.hasClass('close-deal') || table.find('.close-deal').length > 0,
    body: $('.article-content'),
    shopUrl: getLinkTarget(findLabeledCell(table, '링크').find('a')),
    upvotes: getCount($('#ratingUp')),
    downvotes: getCount($('#ratingDown')),
    boardPrice: getText(findLabeledCell(table, '가격')),
    boardMall: getText(findLabeledCell(table, '쇼핑몰')),
    boardShipping: getText(findLabeledCell(table, '배송비')),
    comments: splitSelection($('.comment-item')).map((item) => item.find('.message .text')),
  };
}

/** @type {import('./index.js').Board} */
export const arca = {
  sections: [{ listUrl: LIST_URL, pageUrlPrefix: `${LIST_URL}?p=` }],
  buildPostUrl: (postId) => `${LIST_URL}/${postId}`,
  rowSelector: '.vrow.hybrid:not(.notice, .head, :has(.badge:contains(광고)))',
  parseRow,
  parsePost,
  isDeletedPage: ($, status) => status === 404,
};
