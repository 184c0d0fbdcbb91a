import { formatKoreanTime } from '@salgak/common/koreanTime';
import { escape } from 'es-toolkit';
import { markup, renderScriptJson } from '../markup.js';
import { encodeBase64, formatListTime, renderBody } from './rendering.js';

function renderRow(post, { now, page }) {
  const href = `view.php?id=ppomppu&page=${page}&divpage=114&no=${post.postId}`;
  const [, mall, name] = post.title.match(/^(\[[^\]]*\])?(.*)$/s);
  const isEnded = post.status === 'ended';
  const hasVotes = post.upvotes + post.downvotes > 0;
  return markup`
<tr align="center" class="baseList bbs_new1 ${post.isPinned && 'hotpop_bg_color'}">
  <td class="baseList-space baseList-numb" colspan=2>${post.postId}</td>
  <td align=left class="baseList-space title">
    <a class="baseList-thumb" href="${href}" ${post.imageUrl && markup`tooltip="P_img:${post.imageUrl}"`}>
      <img src="${post.imageUrl ?? '//static.ppomppu.co.kr/www/img/noimage/noimage_60x50.jpg'}"></a>
    <div class="baseList-box"><div class="baseList-cover">
      <a class="baseList-title ${isEnded && 'end2'}" href="${href}"><span><em class="baseList-head subject_preface">${mall}</em>${name}</span></a>
      ${post.comments.length > 0 && markup`<span class="baseList-c">${post.comments.length}</span>`}
      ${isEnded && markup`<img src="/zboard/skin/DQ_Revolution_BBS_New1/end_icon.PNG">`}
    </div><small class="baseList-small">[${post.boardCategory}]</small></div>
  <td class="baseList-space" colspan=2><a class="baseList-name" href="#">작성자</a></td>
  <td class="baseList-space" colspan=2 title="${formatKoreanTime(post.postedAt, 'yy.MM.dd HH:mm:ss')}">
    <time class="baseList-time">${formatListTime(post.postedAt, now, 'yy/MM/dd')}</time></td>
  <td class="baseList-space baseList-rec" colspan=2>${hasVotes && `${post.upvotes} - ${post.downvotes}`}</td>
  <td class="baseList-space baseList-views" colspan=2>1204</td>
</tr>`;
}

function renderList(posts, view) {
  return markup`
<table id="revolution_main_table">
  <tr class="baseNotice"><td class="baseList-numb">공지</td>
    <td><a class="baseList-title" href="view.php?id=regulation&no=1">게시판 이용 규칙</a></td></tr>
  ${posts.map((post) => renderRow(post, view))}
  <tr class="baseList bbs_new1"><td class="baseList-space baseList-numb"><img alt="쇼핑뽐뿌"></td>
    <td><a class="baseList-title" href="/zboard/view.php?id=pmarket&no=30">판매자 광고 (990원/무료)</a></td></tr>
</table>`;
}

function renderPost(post) {
  const comments = post.comments.map((text) => ({
    name: '작성자',
    memo: `<p>${escape(text)}</p>`,
  }));
  const commentData = { total_comment: comments.length, total_page: 1, comments };
  const link =
    post.shopUrl &&
    `https://s.ppomppu.co.kr?idno=ppomppu_${post.postId}&target=${encodeBase64(post.shopUrl)}&encode=on`;
  return markup`
<div id="topTitle">
  <h1>${post.title}<span id="comment">${comments.length}</span></h1>
  <ul class="topTitle-mainbox">
    <li class="topTitle-name">작성자</li>
    <li>등록일 ${formatKoreanTime(post.postedAt, 'yyyy-MM-dd HH:mm')}</li>
    ${link && markup`<li class="topTitle-link"><a href="${link}">${post.shopUrl}</a></li>`}
  </ul>
</div>
<table><tr><td class="board-contents">${renderBody(post)}</td></tr></table>
<span id="vote_list_btn_txt">${post.upvotes}</span>
<span id="vote_anti_list_btn_txt">${post.downvotes}</span>
<script>var initialCommentData = ${renderScriptJson(commentData)};</script>`;
}

function matchRoute({ pathname, searchParams }) {
  if (pathname === '/zboard/zboard.php') return { kind: 'list', page: searchParams.get('page') };
  if (pathname === '/zboard/view.php') return { kind: 'post', postId: searchParams.get('no') };
  return undefined;
}

/** @type {import('./sites.js').Site} */
export const ppomppu = {
  hostname: 'www.ppomppu.co.kr',
  sections: ['ppomppu'],
  pageSize: 20,
  // iconv-lite encodes this label as CP949, which is what the real site sends.
  charset: 'euc-kr',
  robots: 'User-agent: *\nDisallow: /search_bbs.php\n',
  matchRoute,
  renderList,
  renderPost,
  deletedPage: {
    status: 200,
    content: markup`<div class="error2">선택하신 게시물이 존재하지 않습니다(1)</div>`,
  },
};
