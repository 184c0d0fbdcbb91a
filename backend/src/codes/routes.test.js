import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createApiClient } from '../../test/api.js';
import { createCode, listCodes } from '../../test/codes.js';
import { setUpTestContext } from '../../test/testContext.js';

const context = await setUpTestContext();
const { clock } = context;

const listField = async (field, query) =>
  (await listCodes(context, query)).map((code) => code[field]);

describe('GET /codes', () => {
  it('filters by kind', async () => {
    await createCode(context, { kind: 'travel', code: 'JAPAN8' });
    await createCode(context, { kind: 'overseas', code: 'VITA20' });
    assert.deepEqual(await listField('code', { kind: 'overseas' }), ['VITA20']);
  });

  it('rejects an unknown kind', async () => {
    await createApiClient(context).get('/codes?kind=food').expect(400);
  });

  it('lists valid codes by expiry, then invalid ones', async () => {
    await createCode(context, { code: 'EXPIRED', expiresAt: '2027-01-07' });
    await createCode(context, { code: 'UNDATED' });
    await createCode(context, { code: 'LATER', expiresAt: '2027-02-28' });
    await createCode(context, { code: 'SOON', expiresAt: '2027-01-09' });
    assert.deepEqual(await listField('code'), ['SOON', 'LATER', 'UNDATED', 'EXPIRED']);
  });

  it('P7: keeps a code valid through 23:59 KST of its last day, and no longer', async () => {
    await createCode(context, { expiresAt: '2027-01-10' });

    clock.set('2027-01-10T23:59:00+09:00');
    assert.deepEqual(await listField('valid'), [true]);
    clock.advance({ minutes: 1 });
    assert.deepEqual(await listField('valid'), [false]);
  });

  it('marks a code invalid once it is unconfirmed for seven days', async () => {
    await createCode(context);

    clock.advance({ days: 6 });
    assert.deepEqual(await listField('valid'), [true]);
    clock.advance({ days: 1 });
    assert.deepEqual(await listField('valid'), [false]);
  });

  it('omits a code last confirmed more than 30 days ago', async () => {
    await createCode(context);
    clock.advance({ days: 31 });
    assert.deepEqual(await listCodes(context), []);
  });
});
