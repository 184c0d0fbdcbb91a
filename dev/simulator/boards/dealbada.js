import { formatKoreanTime } from '@salgak/common/koreanTime';
import { markup } from '../markup.js';
import { formatListTime, renderBody, truncateText } from './rendering.js';

const MAX_LINK_TEXT_LENGTH = 70;

const buildQuery = ({ section, postId }) => `bo_table=${section}&wr_id=${postId}`;

function renderRow(post, { now, page }) {
  const href = `//www.dealbada.com/bbs/board.php?${buildQuery(post)}&page=${page}`;
  const commentCount = markup`<span class="sound_only">댓글</span><span class="cnt_cmt">${post.comments.length}</span><span class="sound_only">개</span>`;
  return markup`
<tr class="">
  <td class="td_num"> 14603 </td>
  <td class="td_name sv_use">작성자</td>
  <td class="td_cate"><a href="#" class="bo_cate_link">${post.boardCategory}</a></td>
  <td class="td_img"><a href="${href}"><img src="${post.imageUrl ?? 'http://i.imgur.com/hLD9hzI.jpg'}"></a></td>
  <td class="td_subject"><a href="${href}"> ${post.title}
    ${post.comments.length > 0 && commentCount}
    ${post.status === 'ended' && markup`<img alt="종료">`}</a></td>
  <td class="td_date">${formatListTime(post.postedAt, now, 'MM-dd')}</td>
  <td class="td_num">1204</td>
  <td class="td_num_g"><span>${post.upvotes}</span> / <span>${post.downvotes}</span></td>
</tr>`;
}

function renderList(posts, view) {
  return markup`
<div id="bo_list"><table><tbody>
  <tr class="bo_notice"><td class="td_num">공지</td>
    <td class="td_subject"><a href="/bbs/board.php?bo_table=deal_domestic&wr_id=1">게시판 이용 규칙</a></td></tr>
  ${posts.map((post) => renderRow(post, view))}
</tbody></table></div>`;
}

function renderPost(post) {
  const renderComment = (text, index) => markup`
<article id="c_${index}"><header>작성자</header><p>${text}</p>
  <textarea id="save_comment_${index}" style="display:none">${text}</textarea></article>`;
  const link =
    post.shopUrl &&
    markup`<a href="https://www.dealbada.com/bbs/link.php?${buildQuery(post)}&no=1">
      <strong>${truncateText(post.shopUrl, MAX_LINK_TEXT_LENGTH, '…')}</strong></a>`;
  return markup`
<article id="bo_v">
  <h2 id="bo_v_title"><span class="bo_v_cate">${post.boardCategory}</span><span class="bo_v_tit">${post.title}</span></h2>
  <section id="bo_v_info">작성자 <span>${formatKoreanTime(post.postedAt, 'yyyy-MM-dd HH:mm:ss')}</span></section>
  <section id="bo_v_link">${link}</section>
  <div id="bo_v_con">${renderBody(post)}</div>
  <section id="bo_vc">${post.comments.map(renderComment)}</section>
</article>`;
}

function matchRoute({ pathname, searchParams }) {
  const postId = searchParams.get('wr_id');
  if (pathname === '/bbs/link.php') return { kind: 'link', postId };
  if (pathname !== '/bbs/board.php') return undefined;
  if (postId) return { kind: 'post', postId };
  return { kind: 'list', section: searchParams.get('bo_table'), page: searchParams.get('page') };
}

/** @type {import('./sites.js').Site} */
export const dealbada = {
  hostname: 'www.dealbada.com',
  sections: ['deal_domestic', 'deal_oversea'],
  pageSize: 20,
  robots: 'User-agent: *\nDisallow: /bbs/search.php\n',
  matchRoute,
  renderList,
  renderPost,
  deletedPage: {
    status: 200,
    content: markup`<script>alert("글이 존재하지 않습니다. 글이 삭제되었거나 이동된 경우입니다.");</script>`,
  },
};
