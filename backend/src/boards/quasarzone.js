import { z } from 'zod';
import { parseLiteral } from '../malls/pages/pageData.js';
import { findJsonLdNode } from './fields/jsonLd.js';
import { parseShopUrl } from './fields/links.js';
import { hasMissingPostAlert } from './fields/notices.js';
import { findLabeledCell } from './fields/tables.js';
import { getCount, getText, getTextWithout, loadFragment } from './fields/text.js';

const ORIGIN = 'https://quasarzone.com';
const LIST_URL = `${ORIGIN}/bbs/qb_saleinfo`;
const POST_PATH = /\/qb_saleinfo\/views\/(\d+)/;

const commentResponseSchema = z.object({
  comm_list: z.object({
    comments: z.object({ data: z.array(z.object({ content: z.string().catch('') })) }),
  }),
});

function findThumbnail(row) {
  const style = row.find('.v2-list-row__thumb').attr('style');
  return row.attr('data-preview') || style?.match(/url\(['"]?([^'")]+)/)?.[1];
}

function parseRow(row) {
  const titleLink = row.find('a.subject-link');
  const shipping = getText(row.find('.v2-list-row__ship:contains(배송비)'));
  return {
    postId: row.attr('data-qc-id') ?? titleLink.attr('href')?.match(POST_PATH)?.[1],
    title: getTextWithout(titleLink, '.board-list-comment'),
    time: getText(row.find('.v2-list-row__time')),
    isEnded: row.hasClass('is-done'),
    upvotes: getCount(row.find('.qc-count-good')) ?? 0,
    sourceComments: getCount(row.find('.qc-count-comment')) ?? 0,
    boardCategory: getText(row.find('.v2-badge:not(.v2-badge--hot)')),
    boardPrice: getText(row.find('.v2-list-row__price')),
    boardMall: row.find('img.v2-shop-logo').attr('alt') || undefined,
    boardShipping: shipping?.replace(/^배송비 ?/, '') || undefined,
    image: findThumbnail(row),
  };
}

function decodeShopLink(href) {
  const base64 = href?.match(/goToLink\(['"]([^'"]+)['"]/)?.[1];
  return parseShopUrl(base64 ? Buffer.from(base64, 'base64').toString() : href);
}

function parsePost($) {
  const heading = $('h1.v2-view-head__title, h1.title');
  const table = $('.market-info-view-table');
  const bodySource = $('textarea#org_contents');
  const posting = findJsonLdNode($, 'DiscussionForumPosting');
  const { offers } = findJsonLdNode($, 'Product');
  const tableLink = decodeShopLink(findLabeledCell(table, '링크').find('a').attr('href'));
  return {
    title: getTextWithout(heading, '.label') ?? posting.headline,
    time: posting.datePublished ?? getText($('.util-area .date')),
    isEnded: heading.find('.label.done').length > 0,
    body: bodySource.length > 0 ? loadFragment(bodySource.text()) : $('.view-content'),
    shopUrl: tableLink ?? parseShopUrl(offers?.url),
    upvotes: getCount($('#boardGoodCount')),
    boardPrice: getText(findLabeledCell(table, '가격')),
    boardMall: getText(findLabeledCell(table, '판매처')),
    boardShipping: getText(findLabeledCell(table, '배송비')),
    discountCode: getText(findLabeledCell(table, '할인코드')),
  };
}

function parseCommentResponse(text) {
  const response = commentResponseSchema.safeParse(parseLiteral(text)).data;
  return response?.comm_list.comments.data.map(({ content }) => loadFragment(content));
}

/** @type {import('./index.js').Board} */
export const quasarzone = {
  sections: [{ listUrl: LIST_URL, pageUrlPrefix: `${LIST_URL}?page=` }],
  buildPostUrl: (postId) => `${LIST_URL}/views/${postId}`,
  rowSelector: '.v2-list-row--hotdeal:not(.v2-partner-row, .v2-notice-row)',
  parseRow,
  parsePost,
  isDeletedPage: ($, status) => status === 200 && hasMissingPostAlert($),
  commentApi: {
    buildUrl: (postId) =>
      `${ORIGIN}/comments/qb_saleinfo/getComment?boardName=qb_saleinfo&writeId=${postId}&page=1&order=old`,
    parseResponse: parseCommentResponse,
  },
};
