import { formatKoreanTime } from '@salgak/common/koreanTime';
import { addHours, getUnixTime } from 'date-fns';
import { markup } from '../markup.js';
import { renderBody } from './rendering.js';

const BOARD_PATH = '/b/hotdeal';

function renderRow(post, { now, page }) {
  const href = `${BOARD_PATH}/${post.postId}?p=${page}`;
  const closedClass = post.status === 'ended' && 'deal-close';
  return markup`
<div class="vrow hybrid"><div class="vrow-inner">
  <div class="vrow-top deal ${closedClass}">
    <span class="vcol col-id"><span>51534</span></span>
    <span class="vcol col-title">
      <span class="badges"><span class="deal-store">${post.boardMall}</span>
        <a class="badge" href="${BOARD_PATH}?category=1">${post.boardCategory}</a></span>
      <a class="title hybrid-title" href="${href}"><span class="media-icon"></span> ${post.title}
        <span class="info">${post.comments.length > 0 && markup`<span class="comment-count">[${post.comments.length}]</span>`}</span></a>
    </span>
  </div>
  <a class="title hybrid-bottom" href="${href}"><div class="vrow-bottom deal ${closedClass}">
    <span class="deal-price">${post.boardPrice} </span><span class="deal-delivery">${post.boardShipping} </span>
    <span class="vcol col-author">작성자</span>
    <span class="vcol col-time"><time datetime="${post.postedAt.toISOString()}">${formatKoreanTime(post.postedAt, 'HH:mm')}</time></span>
    <span class="vcol col-view">1204</span><span class="vcol col-rate">${post.upvotes - post.downvotes}</span>
  </div></a></div>
  <div class="vrow-preview"><img src="//ac-p2.namu.la/${post.postId}.jpg?expires=${getUnixTime(addHours(now, 1))}&key=signature"></div>
</div>`;
}

function renderList(posts, view) {
  return markup`
<div class="list-table hybrid">
  <div class="vrow head">제목</div>
  <a class="vrow notice" href="${BOARD_PATH}/1">게시판 이용 규칙</a>
  <div class="vrow hybrid"><a class="badge">광고</a><a class="title hybrid-title" href="${BOARD_PATH}/2">광고 상품</a></div>
  ${posts.map((post) => renderRow(post, view))}
</div>`;
}

function renderPost(post) {
  const renderOption = (label, value) =>
    markup`<tr><td class="displayName"><span>${label}</span></td><td>${value}</td></tr>`;
  const renderComment = (text, index) => markup`
<div class="comment-item" id="c_${index}"><span class="user-info">작성자</span>
  <div class="message"><div class="text"><pre>${text}</pre></div></div></div>`;
  const link = post.shopUrl && `https://unsafelink.com/${post.shopUrl}`;
  return markup`
<div class="article-head"><div class="title-row"><div class="title ${post.status === 'ended' && 'close-deal'}">
  <span class="badge category-badge">${post.boardCategory}</span> ${post.title} (${post.boardPrice}/${post.boardShipping})
</div></div></div>
<table class="article-options">
  ${renderOption('링크', link && markup`<a href="${link}">${post.shopUrl}</a>`)}
  ${renderOption('쇼핑몰', post.boardMall)}
  ${renderOption('상품명', post.title)}
  ${renderOption('가격', post.boardPrice)}
  ${renderOption('배송비', post.boardShipping)}
</table>
<div class="article-content">${renderBody(post)}</div>
<span id="ratingUp">${post.upvotes}</span><span id="ratingDown">${post.downvotes}</span>
${post.comments.map(renderComment)}`;
}

function matchRoute({ pathname, searchParams }) {
  if (pathname === BOARD_PATH) return { kind: 'list', page: searchParams.get('p') };
  const postId = pathname.match(/\/hotdeal\/(\d+)$/)?.[1];
  return postId && { kind: 'post', postId };
}

/** @type {import('./sites.js').Site} */
export const arca = {
  hostname: 'arca.live',
  sections: ['hotdeal'],
  pageSize: 25,
  robots: 'User-agent: *\nDisallow: /u/\nDisallow: /b/my\n',
  matchRoute,
  renderList,
  renderPost,
  deletedPage: { status: 404, content: markup`<p>존재하지 않는 글입니다.</p>` },
};
