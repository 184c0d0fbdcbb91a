import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { createCode, listCodes } from '../../../test/codes.js';
import { setUpAdminClient } from '../../../test/moderation.js';
import { setUpTestContext } from '../../../test/testContext.js';

const context = await setUpTestContext();
const admin = setUpAdminClient(context);

const ENTRY = {
  kind: 'travel',
  site: '아고다',
  siteUrl: 'https://www.agoda.com/ko-kr/',
  code: 'JAPAN8',
  benefit: '일본 호텔 8% 할인',
  expiresAt: '2027-01-31',
};

describe('POST /admin/codes', () => {
  it('publishes the code', async () => {
    const { body } = await admin.post('/codes', ENTRY).expect(200);

    const source = { type: 'moderator', name: '운영팀', url: null };
    assert.deepEqual(await listCodes(context), [
      { ...ENTRY, id: body.targetId, lastCheckedAt: '2027-01-08', valid: true, source },
    ]);
  });

  it('refuses a code that the site already has, under any of its names', async () => {
    await admin.post('/codes', ENTRY);
    await admin.post('/codes', { ...ENTRY, site: 'Agoda' }).expect(409);
  });

  it('accepts a source URL of 6,000 characters', async () => {
    const sourceUrl = `https://www.agoda.com/${randomBytes(3000).toString('hex')}`;
    await admin.post('/codes', { ...ENTRY, sourceUrl }).expect(200);
  });

  const invalidFields = { siteUrl: 'javascript:void(0)', expiresAt: '2027-02-30', code: 'A B' };
  for (const [field, value] of Object.entries(invalidFields)) {
    it(`rejects ${field}=${value}`, async () => {
      const { body } = await admin.post('/codes', { ...ENTRY, [field]: value }).expect(400);
      assert.deepEqual(Object.keys(body.error.fields), [field]);
    });
  }
});

describe('POST /admin/codes/:id/edit', () => {
  it('changes only the given fields', async () => {
    const { id } = await createCode(context, ENTRY);
    await admin.post(`/codes/${id}/edit`, { benefit: '앱 전용 8% 할인' }).expect(200);

    const [{ benefit, expiresAt }] = await listCodes(context);
    assert.deepEqual([benefit, expiresAt], ['앱 전용 8% 할인', '2027-01-31']);
  });

  it('confirms a code that had lapsed', async () => {
    const { id } = await createCode(context, { valid: false, lastCheckedAt: '2027-01-01' });
    await admin.post(`/codes/${id}/edit`);

    const [{ valid, lastCheckedAt }] = await listCodes(context);
    assert.deepEqual([valid, lastCheckedAt], [true, '2027-01-08']);
  });

  it('answers 404 for an unknown code', async () => {
    await admin.post(`/codes/${randomUUID()}/edit`).expect(404);
  });
});

describe('POST /admin/codes/:id/hide', () => {
  it('hides the code from users but not from moderators', async () => {
    const { id } = await createCode(context);
    await admin.post(`/codes/${id}/hide`).expect(200);

    assert.deepEqual(await listCodes(context), []);
    assert.equal((await admin.get('/codes')).body.items[0].isHidden, true);
  });
});
