import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { findDealOfPost } from '../../../test/collecting.js';
import { createDeal } from '../../../test/deals.js';
import { setUpSimulator } from '../../../test/simulator.js';
import { setUpTestContext } from '../../../test/testContext.js';
import { BOARD_NAMES } from '../../boards/index.js';
import { pollSource } from './pollSource.js';
import { visitPost } from './visitPost.js';

const context = await setUpTestContext();
const simulator = await setUpSimulator(context);
const { boards } = simulator;

const TITLE = '[G마켓] 신라면 20봉 (9,900원/무료)';
const SHOP_URL = 'https://item.gmarket.co.kr/Item?goodscode=1234567890';

async function collectPost(board, fields) {
  const post = boards.addPost({ board, title: TITLE, ...fields });
  await pollSource(context, board);
  return post;
}

async function visitAndFindDeal(post) {
  await visitPost(context, post);
  return findDealOfPost(context, post);
}

describe('visitPost', () => {
  for (const board of BOARD_NAMES) {
    it(`stores the shop link and the comment summary from ${board}`, async () => {
      const post = await collectPost(board, { shopUrl: SHOP_URL, comments: ['탑승', '비싸요'] });
      const { shopUrl, commentSummary } = await visitAndFindDeal(post);
      assert.deepEqual([shopUrl, commentSummary.count], [SHOP_URL, 2]);
    });

    it(`deletes a deal when ${board} says that its post is gone`, async () => {
      const post = await collectPost(board);
      boards.deletePost(post);
      assert.equal((await visitAndFindDeal(post)).status, 'deleted');
    });
  }

  for (const fault of ['forbidden', 'rate-limited', 'challenge', 'unavailable', 'not-found']) {
    it(`keeps a deal whose page answers with fault=${fault}`, async () => {
      const post = await collectPost('ppomppu');
      boards.breakBoard('ppomppu', fault);
      await assert.rejects(visitPost(context, post), { name: 'FetchError' });
      assert.equal((await findDealOfPost(context, post)).status, 'active');
    });
  }

  it('keeps a deal whose page redirects to another, missing page', async () => {
    const post = await collectPost('clien');
    const page = { status: 404, url: 'https://www.clien.net/login', body: Buffer.alloc(0) };
    context.fetcher = { fetchPage: async () => page };
    await assert.rejects(visitPost(context, post), { code: 'unrecognized' });
  });

  it('restores a deal whose post comes back', async () => {
    const post = await collectPost('clien');
    boards.deletePost(post);
    await visitPost(context, post);
    boards.editPost(post, { status: 'active' });
    assert.equal((await visitAndFindDeal(post)).status, 'active');
  });

  it('stores no body, comment text or writer name', async () => {
    const post = await collectPost('ppomppu', { body: '본문내용', comments: ['댓글내용'] });
    const rows = [await visitAndFindDeal(post), await context.db.TrackedPost.findAll()];
    assert.doesNotMatch(JSON.stringify(rows), /본문내용|댓글내용|작성자/);
  });

  it('completes a title that only the post page has in full', async () => {
    const title = '[무신사] 나이키 에어포스 1 07 남성 운동화 트리플 화이트 (89,000원/무료)';
    const post = await collectPost('eomisae', { section: 'os', title });
    assert.equal((await visitAndFindDeal(post)).title, title);
  });

  it('replaces the rounded time of the list with the exact one', async () => {
    const postedAt = new Date('2027-01-08T09:12:34+09:00');
    const post = await collectPost('quasarzone', { postedAt });
    assert.deepEqual((await visitAndFindDeal(post)).postedAt, postedAt);
  });

  it('stores the post although its comment request fails', async () => {
    const post = await collectPost('quasarzone', { shopUrl: SHOP_URL });
    boards.breakBoard('quasarzone', 'unavailable', (route) => route.kind === 'comments');
    assert.equal((await visitAndFindDeal(post)).shopUrl, SHOP_URL);
  });

  it('resolves a short link once, without requesting its target', async () => {
    const shopUrl = `${SHOP_URL}&coupon=${'A'.repeat(40)}`;
    const post = await collectPost('dealbada', { shopUrl });
    simulator.requests.length = 0;
    await visitPost(context, post);

    assert.equal((await visitAndFindDeal(post)).resolvedShopUrl, shopUrl);
    const paths = simulator.requests.map(({ path }) => path.split('?')[0]);
    assert.deepEqual(paths, ['/bbs/board.php', '/bbs/link.php', '/bbs/board.php']);
  });

  it('makes no request for an imported deal', async () => {
    await createDeal(context, { board: 'ppomppu', postId: '7' }, { isSilent: true });
    await visitPost(context, { board: 'ppomppu', postId: '7' });
    assert.deepEqual(simulator.requests, []);
  });
});
