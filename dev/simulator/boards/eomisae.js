import { formatKoreanTime } from '@salgak/common/koreanTime';
import { markup } from '../markup.js';
import { renderBody, truncateText } from './rendering.js';

const ORIGIN = 'https://eomisae.co.kr';
const MAX_LIST_TITLE_LENGTH = 32;
const LOCKED_TITLE = '8분 뒤 전체 공개로 전환됩니다 (미달 조건 : 레벨)';

const buildPostUrl = ({ section, postId }) => `${ORIGIN}/${section}/${postId}`;

function renderRow(post, { page }) {
  const laterPageUrl = `${ORIGIN}/index.php?mid=${post.section}&page=${page}&document_srl=${post.postId}`;
  const title = post.isLocked ? LOCKED_TITLE : truncateText(post.title, MAX_LIST_TITLE_LENGTH);
  return markup`
<div class="card_el n_ntc clear">
  <div class="tmb_wrp">${post.imageUrl && markup`<img class="tmb" src="${post.imageUrl}">`}</div>
  <div class="card_content">
    <p><span class="cate">${post.boardCategory},</span> <span>${formatKoreanTime(post.postedAt, 'yy.MM.dd')}</span></p>
    <h3><a class="pjax" href="${page === 1 ? buildPostUrl(post) : laterPageUrl}">${title}</a></h3>
    <div class="info">작성자</div>
    <div class="infos">
      <span class="fr"><i class="ion-ios-eye"></i>1204</span>
      <span class="fr"><i class="ion-ios-chatbubble"></i>${post.comments.length}</span>
      <span class="fr"><i class="ion-ios-heart"></i>${post.upvotes}</span>
    </div>
  </div>
</div>`;
}

function renderList(posts, view) {
  return markup`
<table class="_listA"><tr class="notice"><td>AD</td><td><a href="${ORIGIN}/fs/1">광고 상품</a></td></tr></table>
<div class="card_wrap">${posts.map((post) => renderRow(post, view))}</div>`;
}

function renderPost(post) {
  const renderComment = (text) => markup`
<div class="_comment"><span>작성자</span><div class="rhymix_content">${text}</div><span class="date">1시간 전</span></div>`;
  return markup`
<meta property="og:article:published_time" content="${post.postedAt.toISOString()}">
<div id="D_">
  <div class="_hd"><h2><span class="category">${post.boardCategory}</span>
    <a class="pjax" href="${buildPostUrl(post)}">${post.title}</a></h2></div>
  <table class="et_vars"><tr><th>링크</th><td class="extra_url">
    ${post.shopUrl && markup`<a href="${post.shopUrl}">${truncateText(post.shopUrl, 24)}</a>`}</td></tr></table>
  <article><div class="rhymix_content">${renderBody(post)}</div></article>
  <span id="vm_v_count">${post.upvotes}</span><span id="vm_b_count">4</span>
</div>
<div id="C_"><div class="_bd">${post.comments.map(renderComment)}</div></div>`;
}

function matchRoute({ pathname, searchParams }) {
  if (pathname === '/index.php') {
    return { kind: 'list', section: searchParams.get('mid'), page: searchParams.get('page') };
  }
  const [, section, resource] = pathname.match(/^\/(fs|os|rt)(?:\/(rss|\d+))?$/) ?? [];
  if (!section) return undefined;
  if (!resource) return { kind: 'list', section };
  return resource === 'rss' ? { kind: 'feed', section } : { kind: 'post', postId: resource };
}

/** @type {import('./sites.js').Site} */
export const eomisae = {
  hostname: 'eomisae.co.kr',
  sections: ['fs', 'os', 'rt'],
  pageSize: 20,
  robots: 'User-agent: *\nCrawl-delay: 5\n',
  buildPostUrl,
  matchRoute,
  renderList,
  renderPost,
  deletedPage: { status: 404, content: markup`<p>대상을 찾을 수 없습니다.</p>` },
};
