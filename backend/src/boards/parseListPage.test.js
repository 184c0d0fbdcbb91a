import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { isUndefined, omitBy } from 'es-toolkit';
import { buildPage, FETCHED_AT, renderListPage } from '../../test/boardPages.js';
import { BOARD_NAMES } from './index.js';
import { parseListPage } from './parseListPage.js';

const parseRows = (board, fieldsList, page) =>
  parseListPage(board, renderListPage(board, fieldsList, page), FETCHED_AT);

const COMMON_FIELDS = {
  postId: '7001',
  title: '[옥션] 똠얌꿍 & 라면 (19,900원/무료)',
  status: 'active',
  upvotes: 12,
  sourceComments: 2,
  boardCategory: '식품',
  isTitleTruncated: false,
  isBlinded: false,
};
const COLUMNS = { boardPrice: '19,900원', boardMall: '옥션', boardShipping: '2,500원' };
const imageUrl = 'https://cdn.example/noodles.jpg';

const EXPECTED_FIELDS = {
  ppomppu: {
    url: 'https://www.ppomppu.co.kr/zboard/view.php?id=ppomppu&no=7001',
    postedAt: new Date('2027-01-08T11:37:25+09:00'),
    downvotes: 3,
    imageUrl,
  },
  ruliweb: {
    url: 'https://bbs.ruliweb.com/market/board/1020/read/7001',
    postedAt: new Date('2027-01-08T11:37:00+09:00'),
  },
  clien: {
    url: 'https://www.clien.net/service/board/jirum/7001',
    postedAt: new Date('2027-01-08T11:37:25+09:00'),
    imageUrl,
  },
  quasarzone: {
    url: 'https://quasarzone.com/bbs/qb_saleinfo/views/7001',
    postedAt: new Date('2027-01-08T11:38:00+09:00'),
    imageUrl,
    ...COLUMNS,
  },
  arca: {
    url: 'https://arca.live/b/hotdeal/7001',
    postedAt: new Date('2027-01-08T11:37:25+09:00'),
    upvotes: 9,
    ...COLUMNS,
  },
  eomisae: { url: 'https://eomisae.co.kr/fs/7001', postedAt: FETCHED_AT, imageUrl },
  dealbada: {
    url: 'https://www.dealbada.com/bbs/board.php?bo_table=deal_domestic&wr_id=7001',
    postedAt: new Date('2027-01-08T11:37:00+09:00'),
    downvotes: 3,
    imageUrl,
  },
};

for (const board of BOARD_NAMES) {
  describe(`parseListPage for ${board}`, () => {
    it('parses a deal row, and skips notices and adverts', () => {
      const posts = parseRows(board).map((post) => omitBy(post, isUndefined));
      assert.deepEqual(posts, [{ board, ...COMMON_FIELDS, ...EXPECTED_FIELDS[board] }]);
    });

    it('counts zero where a row omits votes and comments', () => {
      const [post] = parseRows(board, [{ upvotes: 0, downvotes: 0, comments: [] }]);
      assert.deepEqual([post.upvotes, post.sourceComments], [0, 0]);
    });

    it('does not take a placeholder for an image', () => {
      assert.equal(parseRows(board, [{ imageUrl: undefined }])[0].imageUrl, undefined);
    });
  });
}

describe('parseListPage', () => {
  for (const board of ['ppomppu', 'ruliweb', 'clien', 'quasarzone', 'arca', 'dealbada']) {
    it(`recognizes the ended marker of ${board}`, () => {
      assert.equal(parseRows(board, [{ status: 'ended' }])[0].status, 'ended');
    });
  }

  it('flags a title that the list truncated', () => {
    assert.equal(parseRows('ruliweb', [{ title: '가'.repeat(60) }])[0].isTitleTruncated, true);
  });

  it('returns a post once when it is both pinned and in order', () => {
    assert.equal(parseRows('ppomppu', [{ isPinned: true }, {}]).length, 1);
  });

  it('skips a post that eomisae still locks', () => {
    assert.deepEqual(parseRows('eomisae', [{ isLocked: true }]), []);
  });

  it("builds the same URL from the links on eomisae's later pages", () => {
    assert.equal(
      parseRows('eomisae', [{ section: 'rt' }], 2)[0].url,
      'https://eomisae.co.kr/rt/7001',
    );
  });

  it("keeps the ids of dealbada's two tables apart", () => {
    const [{ postId, url }] = parseRows('dealbada', [{ section: 'deal_oversea' }]);
    assert.equal(postId, 'oversea-7001');
    assert.equal(url, 'https://www.dealbada.com/bbs/board.php?bo_table=deal_oversea&wr_id=7001');
  });

  it('counts a negative arca rating as no up votes', () => {
    assert.equal(parseRows('arca', [{ upvotes: 1, downvotes: 5 }])[0].upvotes, 0);
  });

  it('falls back to the link and the background image of a quasarzone row', () => {
    const page = buildPage(`<div class="v2-list-row--hotdeal">
      <a class="v2-list-row__thumb" style="background-image:url('https://cdn.example/a.webp')"></a>
      <a class="subject-link" href="/bbs/qb_saleinfo/views/55?page=2">케이블</a></div>`);
    const [post] = parseListPage('quasarzone', page, FETCHED_AT);
    assert.deepEqual([post.postId, post.imageUrl], ['55', 'https://cdn.example/a.webp']);
  });
});
