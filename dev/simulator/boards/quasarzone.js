import { formatKoreanTime } from '@salgak/common/koreanTime';
import { differenceInHours, differenceInMinutes } from 'date-fns';
import { escape } from 'es-toolkit';
import { markup, renderScriptJson } from '../markup.js';
import { encodeBase64, renderBody } from './rendering.js';

const BOARD_PATH = '/bbs/qb_saleinfo';

function formatAge(time, now) {
  const minutes = differenceInMinutes(now, time);
  const hours = differenceInHours(now, time);
  if (minutes < 1) return '방금';
  if (hours < 1) return `${minutes}분 전`;
  return hours < 24 ? `${hours}시간 전` : formatKoreanTime(time, 'MM.dd');
}

function renderRow(post, { now, page }) {
  return markup`
<div class="v2-list-row v2-list-row--hotdeal ${post.status === 'ended' && 'is-done'}" data-preview="${post.imageUrl}" data-qc-id="${post.postId}">
  <span class="v2-list-row__num qc-count-good">${post.upvotes}</span>
  <div class="v2-list-row__line1"><span class="v2-badge">${post.boardCategory}</span></div>
  <p class="tit">
    <a href="${BOARD_PATH}/views/${post.postId}?page=${page}" class="subject-link">${post.title}</a>
    <span class="board-list-comment"><span class="ctn-count qc-count-comment">${post.comments.length}</span></span>
  </p>
  <div class="v2-list-row__price-group">
    ${post.boardMall && markup`<span class="v2-list-row__ship"><img alt="${post.boardMall}" class="v2-shop-logo"></span>`}
    <span class="v2-list-row__price">${post.boardPrice}</span>
    ${post.boardShipping && markup`<span class="v2-list-row__ship">배송비 ${post.boardShipping}</span>`}
  </div>
  <span class="v2-list-row__hit">조회 <span class="qc-count-hit">1.2천</span></span>
  <span class="v2-list-row__time">${formatAge(post.postedAt, now)}</span>
</div>`;
}

function renderList(posts, view) {
  return markup`
<div class="v2-notice-row"><a href="${BOARD_PATH}/views/1" class="v2-notice-title">게시판 이용 규칙</a></div>
<div class="v2-list">
  <div class="v2-list-row v2-list-row--hotdeal v2-partner-row">
    <a href="/bbs/qb_partnersaleinfo/views/2" class="subject-link">파트너 광고</a>
    <span class="v2-list-row__price">￦990</span>
  </div>
  ${posts.map((post) => renderRow(post, view))}
</div>
<script src="/cdn-cgi/challenge-platform/scripts/jsd/main.js"></script>`;
}

function renderPost(post) {
  const posting = { '@type': 'DiscussionForumPosting', datePublished: post.postedAt };
  const label =
    post.status === 'ended'
      ? markup`<span class="label done">종료</span>`
      : markup`<span class="label">진행중</span>`;
  const link = post.shopUrl && `javascript:goToLink('${encodeBase64(post.shopUrl)}');`;
  return markup`
<script type="application/ld+json">${renderScriptJson({ '@graph': [posting] })}</script>
<h1 class="v2-view-head__title">${label} ${post.title}</h1>
<table class="market-info-view-table">
  <tr><th>링크 <div class="common-tooltip">제휴 링크로 전환될 수 있습니다.</div></th>
    <td>${link && markup`<a href="${link}">${post.shopUrl}</a>`}</td></tr>
  <tr><th>판매처</th><td>${post.boardMall}</td></tr>
  <tr><th>가격</th><td><span class="text-orange">${post.boardPrice?.replace(/^￦(.*)/, '￦ $1 (KRW)')}</span></td></tr>
  <tr><th>배송비/직배</th><td>${post.boardShipping}</td></tr>
  ${post.discountCode && markup`<tr><th>할인코드</th><td>${post.discountCode}</td></tr>`}
</table>
<textarea style="display: none" id="org_contents">${String(renderBody(post))}</textarea>
<span id="boardGoodCount">${post.upvotes}</span>`;
}

function renderComments(post) {
  const data = post.comments.map((text) => ({ name: '작성자', content: `<p>${escape(text)}</p>` }));
  return { comm_cnt: data.length, comm_list: { comments: { data } } };
}

function matchRoute({ pathname, searchParams }) {
  if (pathname === BOARD_PATH) return { kind: 'list', page: searchParams.get('page') };
  if (pathname === '/comments/qb_saleinfo/getComment') {
    return { kind: 'comments', postId: searchParams.get('writeId') };
  }
  const postId = pathname.match(/\/qb_saleinfo\/views\/(\d+)$/)?.[1];
  return postId && { kind: 'post', postId };
}

/** @type {import('./sites.js').Site} */
export const quasarzone = {
  hostname: 'quasarzone.com',
  sections: ['qb_saleinfo'],
  pageSize: 30,
  matchRoute,
  renderList,
  renderPost,
  renderComments,
  deletedPage: {
    status: 200,
    content: markup`<script>alert('글이 존재하지 않습니다.'); history.back();</script>`,
  },
};
