import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createApiClient } from '../../test/api.js';
import { createDeal, createDeals } from '../../test/deals.js';
import { setUpTestContext } from '../../test/testContext.js';

const context = await setUpTestContext();
const api = createApiClient(context);

const TITLE = '[G마켓] 코카콜라 제로 355ml 48캔 (27,900원/무료)';

const postOn = (board, fields) =>
  createDeal(context, { board, postId: '1', title: TITLE, ...fields });

async function listCards(query) {
  const { body } = await api.get('/deals').query(query).expect(200);
  return body.items.map((card) => `${card.source.name} +${card.crossPostCount}`);
}

describe('cross-posts', () => {
  it('fold into the card of the first post', async () => {
    await postOn('ppomppu');
    await postOn('ruliweb');
    await postOn('clien');
    assert.deepEqual(await listCards(), ['뽐뿌 +2']);
  });

  it('fold at exactly 24 hours', async () => {
    await postOn('ppomppu');
    context.clock.advance({ hours: 24 });
    await postOn('ruliweb');
    assert.deepEqual(await listCards(), ['뽐뿌 +1']);
  });

  it('fold at the same foreign price only', async () => {
    const title = '[아마존] 애플 에어팟 프로 2세대 ($169.99/무료)';
    await postOn('ppomppu', { title });
    await postOn('ruliweb', { title });
    await postOn('clien', { title: title.replace('169', '159') });
    assert.deepEqual(await listCards(), ['클리앙 +0', '뽐뿌 +1']);
  });

  it('stay apart after 24 hours', async () => {
    await postOn('ppomppu');
    context.clock.advance({ hours: 24, seconds: 1 });
    await postOn('ruliweb');
    assert.deepEqual(await listCards(), ['루리웹 +0', '뽐뿌 +0']);
  });

  it('stay apart on the same source', async () => {
    await postOn('ppomppu');
    await postOn('ppomppu', { postId: '2' });
    assert.deepEqual(await listCards(), ['뽐뿌 +0', '뽐뿌 +0']);
  });

  it('stay apart at different malls', async () => {
    await postOn('ppomppu');
    await postOn('ruliweb', { title: TITLE.replace('G마켓', '옥션') });
    assert.deepEqual(await listCards(), ['루리웹 +0', '뽐뿌 +0']);
  });

  it('separate when an edit changes the price', async () => {
    await postOn('ppomppu');
    await postOn('ruliweb');
    await postOn('ruliweb', { title: TITLE.replace('27,900', '26,900') });
    assert.deepEqual(await listCards(), ['루리웹 +0', '뽐뿌 +0']);
  });

  it('separate when an edit changes the product', async () => {
    await postOn('ppomppu');
    await postOn('ruliweb');
    await postOn('ruliweb', { title: '[G마켓] 제주 감귤 5kg (27,900원/무료)' });
    assert.deepEqual(await listCards(), ['루리웹 +0', '뽐뿌 +0']);
  });

  it('separate when all of them leave their product at once', async () => {
    await postOn('ppomppu');
    await postOn('ruliweb');
    await createDeals(context, [
      { board: 'ppomppu', postId: '1', title: '[G마켓] 제주 감귤 5kg (27,900원/무료)' },
      { board: 'ruliweb', postId: '1', title: '[G마켓] 햇반 210g 36개 (27,900원/무료)' },
    ]);
    assert.deepEqual(await listCards(), ['루리웹 +0', '뽐뿌 +0']);
  });

  it('are found by a word that only a folded post has', async () => {
    await postOn('ppomppu');
    await postOn('ruliweb', { title: TITLE.replace('무료', '무배') });
    assert.deepEqual(await listCards({ q: '무배' }), ['루리웹 +1']);
  });

  it('show the next post when the first is deleted', async () => {
    await postOn('ppomppu');
    await postOn('ruliweb');
    await postOn('ppomppu', { status: 'deleted' });
    assert.deepEqual(await listCards(), ['루리웹 +0']);
  });

  it('show an active post in preference to an ended one', async () => {
    await postOn('ppomppu', { status: 'ended' });
    await postOn('ruliweb');
    assert.deepEqual(await listCards(), ['루리웹 +1']);
  });

  it('do not count as new deals', async () => {
    await postOn('ppomppu');
    const { snapshot } = (await api.get('/deals')).body;
    await postOn('ruliweb');
    const { body } = await api.get('/deals/new-count').query({ snapshot });
    assert.equal(body.count, 0);
  });
});
