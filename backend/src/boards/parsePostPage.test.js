import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { isUndefined, omitBy } from 'es-toolkit';
import { buildPage, FETCHED_AT, renderListPage, renderPostPage } from '../../test/boardPages.js';
import { BOARD_NAMES } from './index.js';
import { parseCommentResponse, parsePostPage } from './parsePostPage.js';

const parsePost = (board, fields) =>
  parsePostPage(board, renderPostPage(board, fields), FETCHED_AT);
const parseHtml = (board, html, status) =>
  parsePostPage(board, buildPage(html, status), FETCHED_AT);

const COMMON_FIELDS = {
  status: 'active',
  title: '[옥션] 똠얌꿍 & 라면 (19,900원/무료)',
  shopUrl: 'https://www.11st.co.kr/products/1234567?a=~~~&b=2',
  imageUrl: 'https://cdn.example/noodles.jpg',
  bodyText: '첫째 줄\n둘째 줄',
};
const COLUMNS = { boardPrice: '19,900원', boardMall: '옥션', boardShipping: '2,500원' };
const commentTexts = ['탑승합니다', '1 < 2'];
const exactPostedAt = new Date('2027-01-08T11:37:25+09:00');

const EXPECTED_FIELDS = {
  ppomppu: { upvotes: 12, downvotes: 3, sourceComments: 2, commentTexts },
  ruliweb: { upvotes: 12, downvotes: 3, sourceComments: 2, commentTexts, exactPostedAt },
  clien: { sourceComments: 2, commentTexts },
  quasarzone: { upvotes: 12, exactPostedAt, ...COLUMNS },
  arca: { upvotes: 12, downvotes: 3, commentTexts, ...COLUMNS },
  eomisae: { upvotes: 12, commentTexts, exactPostedAt },
  dealbada: { commentTexts, exactPostedAt },
};

const DELETION_NOTICES = '게시물이 존재하지 않습니다 게시글이 없습니다 글이 존재하지 않습니다';

for (const board of BOARD_NAMES) {
  describe(`parsePostPage for ${board}`, () => {
    it('parses a post and unwraps its shop link', () => {
      const expected = { ...COMMON_FIELDS, ...EXPECTED_FIELDS[board] };
      assert.deepEqual(omitBy(parsePost(board), isUndefined), expected);
    });

    it('does not delete a post that quotes a deletion notice', () => {
      const post = parsePost(board, { body: DELETION_NOTICES, comments: [DELETION_NOTICES] });
      assert.equal(post.status, 'active');
    });

    it('does not take a list for a post or for its deletion', () => {
      const page = renderListPage(board, [{ title: DELETION_NOTICES }]);
      assert.equal(parsePostPage(board, page, FETCHED_AT), null);
    });

    it('does not take an empty page for a deletion', () => {
      assert.equal(parseHtml(board, ''), null);
    });
  });
}

describe('parsePostPage', () => {
  for (const board of ['quasarzone', 'arca']) {
    it(`recognizes an ended post on ${board}`, () => {
      assert.equal(parsePost(board, { status: 'ended' }).status, 'ended');
    });
  }

  it('falls back to the first link in the body that leads to a shop', () => {
    const body = 'https://www.youtube.com/watch?v=review\nhttps://www.11st.co.kr/products/7654321';
    const { shopUrl } = parsePost('ruliweb', { shopUrl: undefined, body });
    assert.equal(shopUrl, 'https://www.11st.co.kr/products/7654321');
  });

  it('drops a shop link that leads to another community', () => {
    const post = parsePost('ruliweb', { shopUrl: 'https://www.fmkorea.com/123' });
    assert.equal(post.shopUrl, undefined);
  });

  it('drops a shop link that is not http(s)', () => {
    assert.equal(parsePost('clien', { shopUrl: 'javascript:alert(1)' }).shopUrl, undefined);
  });

  it("parses quasarzone's discount code field", () => {
    assert.equal(parsePost('quasarzone', { discountCode: 'SAVE10' }).discountCode, 'SAVE10');
  });

  it("uses dealbada's redirect when the shown link is truncated", () => {
    const { shopUrl } = parsePost('dealbada', { shopUrl: `https://a.example/${'a'.repeat(80)}` });
    assert.equal(
      shopUrl,
      'https://www.dealbada.com/bbs/link.php?bo_table=deal_domestic&wr_id=7001&no=1',
    );
  });

  it("includes the replies in ppomppu's comment data", () => {
    const comments = [{ memo: '<p>얼마죠</p>', sub_cmt: [{ memo: '만원' }] }, { memo: '감사' }];
    const html = `<div class="board-contents"></div>
      <script>var initialCommentData = ${JSON.stringify({ comments })};</script>`;
    assert.deepEqual(parseHtml('ppomppu', html).commentTexts, ['얼마죠', '만원', '감사']);
  });

  it("trusts ppomppu's deletion notice only with status 200", () => {
    const html = '<div class="error2">선택하신 게시물이 존재하지 않습니다(1)</div>';
    assert.deepEqual(parseHtml('ppomppu', html, 200), { status: 'deleted' });
    assert.equal(parseHtml('ppomppu', html, 403), null);
  });

  it('does not take an alert about a missing comment for a deletion', () => {
    assert.equal(
      parseHtml('quasarzone', '<script>alert("댓글이 존재하지 않습니다")</script>'),
      null,
    );
  });

  it('does not take a challenge page with status 404 for a deletion', () => {
    assert.equal(parseHtml('arca', '<title>Just a moment...</title>', 404), null);
  });

  it('treats a post that moderators blinded as deleted', () => {
    const post = parsePost('quasarzone', { title: '블라인드 처리된 글입니다.' });
    assert.deepEqual(post, { status: 'deleted' });
  });
});

describe('parseCommentResponse', () => {
  it('returns the text of each comment', () => {
    const json = '{"comm_list":{"comments":{"data":[{"name":"작성자","content":"<p>싸다</p>"}]}}}';
    assert.deepEqual(parseCommentResponse('quasarzone', buildPage(json)), ['싸다']);
  });

  it('returns undefined for any other answer', () => {
    assert.equal(parseCommentResponse('quasarzone', buildPage('<p>점검 중</p>')), undefined);
  });
});
