import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createApiClient } from '../../test/api.js';
import { itRequiresUser } from '../../test/authentication.js';
import { setUpTestContext } from '../../test/testContext.js';
import { createUser } from '../../test/users.js';

const context = await setUpTestContext();
const api = createApiClient(context);

describe('account routes', () => {
  itRequiresUser(context, ['GET /me', 'PATCH /me', 'PUT /me/password', 'DELETE /me']);
});

describe('GET /me', () => {
  it('returns the public fields of the signed-in user', async () => {
    await createUser(context);
    const user = await createUser(context, {
      email: 'mina@example.com',
      nickname: '미나',
      passwordHash: 'hash',
    });
    await api.get('/me').set(user.headers).expect(200, {
      id: user.id,
      email: 'mina@example.com',
      nickname: '미나',
      hasPassword: true,
      createdAt: '2027-01-08T03:00:00.000Z',
    });
  });
});

describe('PATCH /me', () => {
  const patchProfile = (user, body) => api.patch('/me').set(user.headers).send(body);

  it('changes the nickname', async () => {
    const user = await createUser(context);
    await patchProfile(user, { nickname: '  핫딜  사냥꾼 ' }).expect(200);

    const { body } = await api.get('/me').set(user.headers);
    assert.equal(body.nickname, '핫딜 사냥꾼');
  });

  it('ignores every other field', async () => {
    const user = await createUser(context, { email: 'mina@example.com' });
    await patchProfile(user, { nickname: '미나', role: 'moderator', email: 'new@example.com' });

    const { role, email } = await context.db.User.findByPk(user.id);
    assert.deepEqual({ role, email }, { role: 'user', email: 'mina@example.com' });
  });

  const invalidCases = [
    ['가', '닉네임은 2~16자로 입력해 주세요.'],
    ['가'.repeat(17), '닉네임은 2~16자로 입력해 주세요.'],
    [undefined, '닉네임은 2~16자로 입력해 주세요.'],
    ['\u3164\u3164', '닉네임에는 한글, 영문, 숫자, 밑줄(_)만 쓸 수 있어요.'],
    ['운 영 자', '쓸 수 없는 닉네임이에요.'],
  ];
  for (const [nickname, expected] of invalidCases) {
    it(`rejects the nickname ${JSON.stringify(nickname)}`, async () => {
      const { body } = await patchProfile(await createUser(context), { nickname }).expect(400);
      assert.deepEqual(body.error.fields, { nickname: expected });
    });
  }
});
