import { formatKoreanTime } from '@salgak/common/koreanTime';
import { markup } from '../markup.js';
import { formatListTime, renderBody } from './rendering.js';

const BOARD_PATH = '/service/board/jirum';

function renderRow(post, { now }) {
  const href = `${BOARD_PATH}/${post.postId}?od=T31&po=0&category=0`;
  const isEnded = post.status === 'ended';
  return markup`
<div class="list_item symph_row jirum ${isEnded && 'sold_out'}" data-board-sn=${post.postId} data-comment-count=${post.comments.length}>
  <div class="list_symph view_symph"><em>${post.upvotes}</em></div>
  <div class="list_title">
    <span class="list_subject" title="${post.title}"><a href="${href}"> ${post.title} </a></span>
    <div class="keyword">
      <a class="icon_keyword" href="${BOARD_PATH}?category=1">${post.boardCategory}</a>
      ${isEnded && markup`<span class="icon_info">품절</span>`}
    </div>
  </div>
  <a class="list_thumbnail" href="${href}"><img src="${post.imageUrl ?? '/service/image/jirum_noimage.png'}"></a>
  <div class="list_author"><span class="nickname">작성자</span></div>
  <div class="list_hit"><span class="hit">12.1 k</span></div>
  <div class="list_time"><span class="time popover">${formatListTime(post.postedAt, now, 'MM-dd')}
    <span class="timestamp">${formatKoreanTime(post.postedAt, 'yyyy-MM-dd HH:mm:ss')}</span></span></div>
</div>`;
}

function renderList(posts, view) {
  return markup`
<div class="list_item jirum notice" data-board-sn=1><span class="list_subject" title="게시판 이용 규칙"></span></div>
<div class="list_item jirum hongbo" data-board-sn=2><span class="list_subject" title="직접홍보 990원"></span></div>
<div class="list_item symph_row jirum"><span class="list_subject" title="알리익스프레스 오늘의 특가"></span></div>
<div class="contents_jirum">${posts.map((post) => renderRow(post, view))}</div>`;
}

function renderPost(post) {
  const renderComment = (text) => markup`
<div class="comment_row"><span class="nickname">작성자</span><div class="comment_view">${text}</div></div>`;
  return markup`
<div class="post_view">
  <h3 class="post_subject"><span class="post_category">${post.boardCategory}</span>
    <span>${post.title}</span>
    <a class="post_reply" href="#comment-head"><span>${post.comments.length}</span></a></h3>
  ${post.shopUrl && markup`<div class="attached_link top">구매링크 <a href="${post.shopUrl}">${post.shopUrl}</a></div>`}
  <div class="post_content"><div class="post_article">${renderBody(post)}</div></div>
</div>
<div class="comment">${post.comments.map(renderComment)}</div>`;
}

function matchRoute({ pathname }) {
  if (pathname === BOARD_PATH) return { kind: 'list' };
  const postId = pathname.match(/\/jirum\/(\d+)$/)?.[1];
  return postId && { kind: 'post', postId };
}

/** @type {import('./sites.js').Site} */
export const clien = {
  hostname: 'www.clien.net',
  sections: ['jirum'],
  pageSize: 30,
  matchRoute,
  renderList,
  renderPost,
  deletedPage: { status: 404, content: markup`<p>페이지를 찾을 수 없습니다.</p>` },
};
