import { getLinkTarget, parseShopUrl } from './fields/links.js';
import { hasMissingPostAlert } from './fields/notices.js';
import { getCount, getText, getTextWithout, getVotePair, splitSelection } from './fields/text.js';
import { isTruncated } from './fields/titles.js';

const BOARD_URL = 'https://www.dealbada.com/bbs/board.php';
const DOMESTIC_URL = `${BOARD_URL}?bo_table=deal_domestic`;
const OVERSEA_URL = `${BOARD_URL}?bo_table=deal_oversea`;
// Gnuboard numbers the posts of each table separately.
const OVERSEA_ID_PREFIX = 'oversea-';
const PLACEHOLDER_IMAGE = 'i.imgur.com/hLD9hzI';

function parsePostId(href) {
  const number = href?.match(/wr_id=(\d+)/)?.[1];
  return number && href.includes('deal_oversea') ? OVERSEA_ID_PREFIX + number : number;
}

function buildPostUrl(postId) {
  const listUrl = postId.startsWith(OVERSEA_ID_PREFIX) ? OVERSEA_URL : DOMESTIC_URL;
  return `${listUrl}&wr_id=${postId.replace(OVERSEA_ID_PREFIX, '')}`;
}

function parseRow(row) {
  const titleLink = row.find('.td_subject a[href*="wr_id="]');
  return {
    postId: parsePostId(titleLink.attr('href')),
    title: getTextWithout(titleLink, '.sound_only, .cnt_cmt'),
    time: getText(row.find('.td_date')),
    isEnded: row.find('.td_subject img[alt="종료"]').length > 0,
    ...getVotePair(row.find('.td_num_g')),
    sourceComments: getCount(row.find('.cnt_cmt')) ?? 0,
    boardCategory: getText(row.find('.bo_cate_link')),
    image: row.find(`.td_img img:not([src*="${PLACEHOLDER_IMAGE}"])`).attr('src'),
  };
}

// Gnuboard links through a redirect of its own, and shows the target as text unless it is long.
function findShopUrl($) {
  const link = $('#bo_v_link a, a[href*="/bbs/link.php"]').first();
  const shownUrl = getText(link)?.match(/https?:\/\/\S+/)?.[0];
  return shownUrl && !isTruncated(shownUrl) ? parseShopUrl(shownUrl) : getLinkTarget(link);
}

// These selectors follow Gnuboard 5's default skin. No saved post page confirms them.
function parsePost($) {
  return {
    title: getTextWithout($('#bo_v_title'), '.bo_v_cate'),
    time: getText($('#bo_v_info'))?.match(/\d\d-\d\d-\d\d \d\d:\d\d(:\d\d)?/)?.[0],
    body: $('#bo_v_con'),
    shopUrl: findShopUrl($),
    comments: splitSelection($('#bo_vc textarea[id^="save_comment_"]')),
  };
}

/** @type {import('./index.js').Board} */
export const dealbada = {
  sections: [
    { listUrl: DOMESTIC_URL, pageUrlPrefix: `${DOMESTIC_URL}&page=` },
    { listUrl: OVERSEA_URL, pageUrlPrefix: `${OVERSEA_URL}&page=` },
  ],
  buildPostUrl,
  rowSelector: '#bo_list tbody tr:not(.bo_notice)',
  parseRow,
  parsePost,
  isDeletedPage: ($, status) => status === 200 && hasMissingPostAlert($),
};
