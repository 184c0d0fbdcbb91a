import { formatKoreanTime } from '@salgak/common/koreanTime';
import { markup } from '../markup.js';
import { formatListTime, renderBody, truncateText } from './rendering.js';

const BOARD_PATH = '/market/board/1020';
const MAX_LIST_TITLE_LENGTH = 40;

const buildPostUrl = ({ postId }) => `https://bbs.ruliweb.com${BOARD_PATH}/read/${postId}`;

function renderRow(post, { now, isBest = false }) {
  return markup`
<tr class="table_body ${isBest && 'best inside'} blocktarget">
  <td class="id"> ${!isBest && post.postId} </td>
  <td class="divsn text_over"><a href="${BOARD_PATH}?cate=1">${post.boardCategory}</a></td>
  <td class="subject"><div class="relative">
    ${post.status === 'ended' && !isBest && markup`<span style="color: white">[종료]</span>`}
    <a class="subject_link deco" href="${buildPostUrl(post)}?">
      ${truncateText(post.title, MAX_LIST_TITLE_LENGTH)} <i class="icon-picture"></i>
      ${post.comments.length > 0 && markup`<span class="num_reply"> (${post.comments.length})</span>`}
    </a>
  </div></td>
  <td class="writer text_over">작성자</td>
  <td class="recomd">${post.upvotes}</td>
  <td class="hit"> 1204 </td>
  <td class="time"> ${formatListTime(post.postedAt, now, 'yyyy.MM.dd')} </td>
</tr>`;
}

function renderList(posts, { now }) {
  return markup`
<table class="board_list_table"><tbody>
  <tr class="table_body notice"><td class="id">1</td>
    <td class="subject"><a class="subject_link" href="${BOARD_PATH}/read/1">게시판 이용 규칙</a></td></tr>
  ${posts.slice(0, 1).map((post) => renderRow(post, { now, isBest: true }))}
  ${posts.map((post) => renderRow(post, { now }))}
</tbody></table>`;
}

function renderComment(text, index) {
  return markup`
<tr class="comment_element normal" id="ct_${index}"><td class="user">작성자</td>
  <td class="comment"><div class="text_wrapper"><span class="text">${text}</span></div></td></tr>`;
}

function renderPost(post) {
  const link =
    post.shopUrl && `//web.ruliweb.com/link.php?ol=${encodeURIComponent(post.shopUrl)}&bbs=1020`;
  return markup`
<span class="subject_inner_text">${post.title}</span>
<span class="regdate">${formatKoreanTime(post.postedAt, 'yyyy.MM.dd (HH:mm:ss)')}</span>
<div class="view_content autolink"><article>${renderBody(post)}</article></div>
${link && markup`<div class="source_url"><span>출처 : </span><a href="${link}">${post.shopUrl}</a></div>`}
<span class="like_value">${post.upvotes}</span><span class="dislike_value">${post.downvotes}</span>
<div class="comment_count">총 <strong class="reply_count">${post.comments.length}</strong> 개</div>
<div class="comment_view best"><table>${post.comments.slice(0, 1).map(renderComment)}</table></div>
<div class="comment_view normal"><table>${post.comments.map(renderComment)}</table></div>`;
}

function matchRoute({ pathname, searchParams }) {
  if (pathname === BOARD_PATH) return { kind: 'list', page: searchParams.get('page') };
  if (pathname === `${BOARD_PATH}/rss`) return { kind: 'feed' };
  const postId = pathname.match(/\/1020\/read\/(\d+)$/)?.[1];
  return postId && { kind: 'post', postId };
}

/** @type {import('./sites.js').Site} */
export const ruliweb = {
  hostname: 'bbs.ruliweb.com',
  sections: ['1020'],
  pageSize: 28,
  robots: 'User-agent: *\nDisallow: /*view=\nDisallow: /*cate=\nDisallow: /*search_key=\n',
  buildPostUrl,
  matchRoute,
  renderList,
  renderPost,
  deletedPage: {
    status: 200,
    content: markup`<div id="board_read"><p>게시글이 없습니다.</p></div>`,
  },
};
