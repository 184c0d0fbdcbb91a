import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { countBy, omit, range } from 'es-toolkit';
import { AIRPODS_TITLE, postDeal } from '../../../test/alerts.js';
import { createApiClient } from '../../../test/api.js';
import { itRequiresUser } from '../../../test/authentication.js';
import { createDeal, createDeals } from '../../../test/deals.js';
import { setUpTestContext } from '../../../test/testContext.js';
import { createUser, signIn } from '../../../test/users.js';

const context = await setUpTestContext();
const api = createApiClient(context);

let user;
beforeEach(async () => {
  user = await createUser(context);
});

const addKeyword = (body, owner = user) => api.post('/keywords').set(owner.headers).send(body);
const patchKeyword = (id, body) => api.patch(`/keywords/${id}`).set(user.headers).send(body);
const previewKeyword = (body) =>
  api.post('/keywords/preview').set(user.headers).send(body).expect(200);

async function listKeywords(owner = user) {
  const { body } = await api.get('/keywords').set(owner.headers).expect(200);
  return body.items;
}

describe('keyword routes', () => {
  itRequiresUser(context, [
    'GET /keywords',
    'POST /keywords',
    'POST /keywords/preview',
    'PATCH /keywords/:id',
    'DELETE /keywords/:id',
  ]);
});

describe('POST /keywords', () => {
  it('stores a keyword with its conditions', async () => {
    const fields = { text: '에어팟 프로', excludedWords: ['케이스'], maxPrice: 270000 };
    const { body } = await addKeyword(fields).expect(201);
    assert.deepEqual(omit(body, ['id']), {
      ...fields,
      enabled: true,
      weeklyAlertCount: 0,
      createdAt: '2027-01-08T03:00:00.000Z',
    });
  });

  it('names the invalid field', async () => {
    const { body } = await addKeyword({ text: '' }).expect(400);
    assert.deepEqual(body.error.fields, { text: '키워드를 입력해 주세요.' });
  });

  it('rejects the same terms in another order or case', async () => {
    await addKeyword({ text: 'SSD 2TB' });
    const { body } = await addKeyword({ text: '2tb ssd' }).expect(409);
    assert.equal(body.error.code, 'duplicate_keyword');
  });

  it('accepts 30 of 35 simultaneous keywords', async () => {
    const responses = await Promise.all(
      range(35).map((index) => addKeyword({ text: `상품${index}` })),
    );
    const outcomes = countBy(responses, ({ body }) => body.error?.code ?? 'created');
    assert.deepEqual(outcomes, { created: 30, keyword_limit: 5 });
  });
});

describe('GET /keywords', () => {
  it('lists the newest first', async () => {
    await addKeyword({ text: '기저귀' });
    context.clock.advance({ minutes: 1 });
    await addKeyword({ text: '콜라' });
    assert.deepEqual(
      (await listKeywords()).map(({ text }) => text),
      ['콜라', '기저귀'],
    );
  });

  it("omits another user's keywords", async () => {
    await addKeyword({ text: '콜라' }, await createUser(context));
    assert.deepEqual(await listKeywords(), []);
  });

  it('counts the alerts since Monday in Korea', async () => {
    await addKeyword({ text: '콜라' });
    context.clock.set('2027-01-10T23:59+09:00');
    await postDeal(context, { title: '코카콜라 24캔' });
    context.clock.set('2027-01-11T00:00+09:00');
    await postDeal(context, { title: '펩시콜라 30캔' });
    context.clock.set('2027-01-17T23:59+09:00');
    await postDeal(context, { title: '콜라 젤리' });

    const [keyword] = await listKeywords(await signIn(context, user));
    assert.equal(keyword.weeklyAlertCount, 2);
  });
});

describe('PATCH /keywords/:id', () => {
  it('changes only the given fields', async () => {
    const { body: keyword } = await addKeyword({
      text: '쌀',
      excludedWords: ['과자'],
      maxPrice: 9,
    });
    await patchKeyword(keyword.id, { enabled: false, maxPrice: null }).expect(200);
    assert.deepEqual(await listKeywords(), [{ ...keyword, enabled: false, maxPrice: null }]);
  });

  it('makes the keyword match its new text', async () => {
    const { body: keyword } = await addKeyword({ text: '콜라' });
    await patchKeyword(keyword.id, { text: '에어팟' }).expect(200);
    await postDeal(context, { title: AIRPODS_TITLE });
    assert.equal(await context.db.AlertLog.count(), 1);
  });

  it('validates the changes together with the stored fields', async () => {
    const { body: keyword } = await addKeyword({ text: '에어팟', excludedWords: ['케이스'] });
    await patchKeyword(keyword.id, { text: '에어팟 케이스' }).expect(400);
  });

  it("rejects another keyword's text", async () => {
    await addKeyword({ text: '콜라' });
    const { body: keyword } = await addKeyword({ text: '사이다' });
    await patchKeyword(keyword.id, { text: '콜라' }).expect(409);
  });

  it("answers 404 for another user's keyword", async () => {
    const { body: keyword } = await addKeyword({ text: '콜라' }, await createUser(context));
    await patchKeyword(keyword.id, { enabled: false }).expect(404);
  });
});

describe('DELETE /keywords/:id', () => {
  it('deletes the keyword', async () => {
    const { body: keyword } = await addKeyword({ text: '콜라' });
    await api.delete(`/keywords/${keyword.id}`).set(user.headers).expect(204);
    assert.deepEqual(await listKeywords(), []);
  });

  it("answers 404 for another user's keyword, and keeps it", async () => {
    const owner = await createUser(context);
    const { body: keyword } = await addKeyword({ text: '콜라' }, owner);
    await api.delete(`/keywords/${keyword.id}`).set(user.headers).expect(404);
    assert.deepEqual(await listKeywords(owner), [keyword]);
  });
});

describe('POST /keywords/preview', () => {
  it('counts all matches and returns the newest three', async () => {
    const titles = ['콜라 젤리', '코카콜라 24캔', '펩시콜라 30캔', '콜라 시럽'];
    await createDeals(
      context,
      titles.map((title) => ({ title })),
    );
    const { body } = await previewKeyword({ text: '콜라' });
    assert.equal(body.count, 4);
    assert.deepEqual(
      body.items.map(({ name }) => name),
      ['콜라 시럽', '펩시콜라 30캔', '코카콜라 24캔'],
    );
  });

  it('counts cross-posts once', async () => {
    await createDeal(context, { title: AIRPODS_TITLE, board: 'ppomppu' });
    await createDeal(context, { title: AIRPODS_TITLE, board: 'clien' });
    assert.equal((await previewKeyword({ text: '에어팟' })).body.count, 1);
  });

  it('omits a deal older than seven days', async () => {
    await createDeal(context, {
      title: AIRPODS_TITLE,
      postedAt: new Date('2027-01-01T11:59+09:00'),
    });
    assert.deepEqual((await previewKeyword({ text: '에어팟' })).body, { count: 0, items: [] });
  });

  it('omits a deleted deal', async () => {
    await createDeal(context, { title: AIRPODS_TITLE, status: 'deleted' });
    assert.equal((await previewKeyword({ text: '에어팟' })).body.count, 0);
  });
});
