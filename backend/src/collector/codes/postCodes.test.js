import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { listCodes, refreshCodeAfter, runCodeRefresh } from '../../../test/codes.js';
import { pollAndVisit } from '../../../test/collecting.js';
import { setUpAdminClient } from '../../../test/moderation.js';
import { setUpSimulator } from '../../../test/simulator.js';
import { setUpTestContext } from '../../../test/testContext.js';

const context = await setUpTestContext({ OFFER_PAGE_URLS: 'none' });
const { boards } = await setUpSimulator(context);
const admin = setUpAdminClient(context);

const POST = {
  board: 'quasarzone',
  postId: '7',
  title: '[알리] 겨울 세일 (~1/31)',
  body: '$29 이상 $4 할인, 할인코드 KRWS04',
};

async function collectPost(fields) {
  const post = boards.addPost({ ...POST, ...fields });
  boards.fillEmptySections(post.board);
  await pollAndVisit(context, post.board);
  return post;
}

const refreshAfter = (duration) => refreshCodeAfter(context, duration);

const listCodeTexts = async () => (await listCodes(context)).map(({ code }) => code);

describe('discovery in community posts', () => {
  it('lists a code from the body, naming the community', async () => {
    await collectPost();

    const [{ id, ...code }] = await listCodes(context);
    assert.deepEqual(code, {
      kind: 'overseas',
      site: '알리익스프레스',
      siteUrl: 'https://ko.aliexpress.com/',
      code: 'KRWS04',
      benefit: '$29 이상 $4 할인',
      expiresAt: '2027-01-31',
      lastCheckedAt: '2027-01-08',
      valid: true,
      source: {
        type: 'community',
        name: '퀘이사존',
        url: 'https://quasarzone.com/bbs/qb_saleinfo/views/7',
      },
    });
  });

  it("lists a code from the board's code field", async () => {
    await collectPost({ body: '싸네요', discountCode: 'STORE5' });
    assert.deepEqual(await listCodeTexts(), ['STORE5']);
  });

  it('lists a code from the title when the post page is unreadable', async () => {
    boards.breakBoard(POST.board, 'forbidden', (route) => route.kind === 'post');
    await collectPost({ title: '[아고다] 일본 호텔 8% 할인코드 JAPAN8' });
    await runCodeRefresh(context);
    assert.deepEqual(await listCodeTexts(), ['JAPAN8']);
  });

  it("ignores a domestic mall's code", async () => {
    await collectPost({ title: '[G마켓] 겨울 세일' });
    assert.deepEqual(await listCodeTexts(), []);
  });

  it('lists a code that was announced early from its first Korean day', async () => {
    await collectPost({ title: '[알리] 겨울 세일 (1/10~1/14)' });

    context.clock.set('2027-01-09T23:59:00+09:00');
    assert.deepEqual(await listCodeTexts(), []);
    context.clock.advance({ minutes: 1 });
    assert.deepEqual(await listCodeTexts(), ['KRWS04']);
  });

  it('lists a code that two communities post once', async () => {
    await collectPost();
    await collectPost({ board: 'ppomppu' });
    assert.deepEqual(await listCodeTexts(), ['KRWS04']);
  });
});

describe('the daily check of a post', () => {
  it('confirms a code after the regular visits have ended', async () => {
    await collectPost();
    assert.deepEqual(await refreshAfter({ days: 5 }), { valid: true, lastCheckedAt: '2027-01-13' });
  });

  it('confirms a code that a moderator corrected', async () => {
    await collectPost();
    const [{ id }] = await listCodes(context);
    await admin.post(`/codes/${id}/edit`, { benefit: '앱 전용 $4 할인' }).expect(200);

    assert.deepEqual(await refreshAfter({ days: 1 }), { valid: true, lastCheckedAt: '2027-01-09' });
  });

  it('leaves the code as it was when the post is unreadable', async () => {
    await collectPost();
    boards.breakBoard(POST.board, 'challenge');
    assert.deepEqual(await refreshAfter({ days: 1 }), { valid: true, lastCheckedAt: '2027-01-08' });
  });

  for (const changes of [{ body: '막혔네요' }, { status: 'ended' }, { status: 'deleted' }]) {
    it(`invalidates the code when the post changes to ${JSON.stringify(changes)}`, async () => {
      boards.editPost(await collectPost(), changes);
      assert.equal((await refreshAfter({ days: 1 })).valid, false);
    });
  }

  it('invalidates an undated code 14 days after it was posted', async () => {
    await collectPost({ title: '[알리] 겨울 세일' });
    await refreshAfter({ days: 5 });
    await refreshAfter({ days: 5 });

    assert.equal((await refreshAfter({ days: 3 })).valid, true);
    assert.equal((await refreshAfter({ days: 1 })).valid, false);
  });
});
