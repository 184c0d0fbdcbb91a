import { z } from 'zod';
import { findScriptValue } from '../malls/pages/pageData.js';
import { getLinkTarget } from './fields/links.js';
import { getCount, getText, getTextWithout, getVotePair, loadFragment } from './fields/text.js';

const BASE_URL = 'https://www.ppomppu.co.kr/zboard/';
const LIST_URL = `${BASE_URL}zboard.php?id=ppomppu`;

const commentSchema = z.object({
  memo: z.string().catch(''),
  get sub_cmt() {
    return z.array(commentSchema).catch([]);
  },
});
const commentDataSchema = z.object({ comments: z.array(commentSchema) });

function parseRow(row) {
  const titleLink = row.find('a.baseList-title');
  const thumbnail = row.find('a.baseList-thumb');
  const time = row.find('time.baseList-time');
  const isEnded = titleLink.hasClass('end2') || row.find('img[src*="end_icon"]').length > 0;
  return {
    // Rows promoted from other boards have an icon in place of the number.
    postId: getText(row.find('.baseList-numb')),
    title: getText(titleLink),
    time: time.parent().attr('title') ?? getText(time),
    isEnded,
    ...getVotePair(row.find('.baseList-rec')),
    sourceComments: getCount(row.find('.baseList-c')) ?? 0,
    boardCategory: getText(row.find('small.baseList-small'))?.replace(/^\[|\]$/g, ''),
    image: thumbnail.attr('tooltip')?.replace('P_img:', '') ?? thumbnail.find('img').attr('src'),
  };
}

const flattenComment = (comment) => [comment.memo, ...comment.sub_cmt.flatMap(flattenComment)];

function findComments($) {
  const { data } = commentDataSchema.safeParse(findScriptValue($, 'initialCommentData'));
  return data?.comments.flatMap(flattenComment).map(loadFragment);
}

function parsePost($) {
  return {
    title: getTextWithout($('#topTitle h1'), '#comment'),
    body: $('.board-contents'),
    shopUrl: getLinkTarget($('li.topTitle-link a')),
    upvotes: getCount($('#vote_list_btn_txt')),
    downvotes: getCount($('#vote_anti_list_btn_txt')),
    sourceComments: getCount($('#topTitle h1 #comment')),
    comments: findComments($),
  };
}

/** @type {import('./index.js').Board} */
export const ppomppu = {
  sections: [{ listUrl: LIST_URL, pageUrlPrefix: `${LIST_URL}&page=` }],
  buildPostUrl: (postId) => `${BASE_URL}view.php?id=ppomppu&no=${postId}`,
  rowSelector: 'tr.baseList:not(.baseNotice)',
  parseRow,
  parsePost,
  isDeletedPage: ($, status) =>
    status === 200 && $('div.error2').text().includes('게시물이 존재하지 않습니다'),
};
