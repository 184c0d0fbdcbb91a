import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import argon2 from 'argon2';
import { createApiClient } from '../../test/api.js';
import { getWrongCode, setUpInbox } from '../../test/mail.js';
import { setUpTestContext } from '../../test/testContext.js';
import { buildAuthHeaders, createUser, signIn } from '../../test/users.js';
import { hashPassword } from './passwords.js';

const context = await setUpTestContext();
const { requestCode } = await setUpInbox(context);
const api = createApiClient(context);

const EMAIL = 'mina@example.com';
const PASSWORD = '오래된 비밀번호 1';
const NEW_PASSWORD = 'a new passphrase';
const passwordHash = await hashPassword(PASSWORD);

const createUserWithPassword = () => createUser(context, { email: EMAIL, passwordHash });
const logIn = (password, email = EMAIL) => api.post('/auth/login').send({ email, password });

describe('POST /auth/login', () => {
  it('signs in with the right password', async () => {
    const user = await createUserWithPassword();
    const { body } = await logIn(PASSWORD, ' MINA@example.com').expect(200);

    assert.equal(body.user.id, user.id);
    await api.get('/me').set(buildAuthHeaders(body.accessToken)).expect(200);
  });

  it('accepts Hangul in decomposed form', async () => {
    await createUserWithPassword();
    await logIn(PASSWORD.normalize('NFD')).expect(200);
  });

  it('rejects a wrong password', async () => {
    await createUserWithPassword();
    const { body } = await logIn('wrong password').expect(400);
    assert.equal(body.error.code, 'invalid_credentials');
  });

  it('answers alike for a wrong password, no password and no account', async () => {
    await createUserWithPassword();
    const userWithoutPassword = await createUser(context);
    const { body } = await logIn('wrong password');

    await logIn(PASSWORD, userWithoutPassword.email).expect(400, body);
    await logIn(PASSWORD, 'nobody@example.com').expect(400, body);
  });

  it('computes a hash for an address without an account', async (test) => {
    const { mock } = test.mock.method(argon2, 'hash');
    await logIn(PASSWORD, 'nobody@example.com');
    assert.equal(mock.callCount(), 1);
  });

  it('rejects an empty password', async () => {
    const { body } = await logIn('').expect(400);
    assert.deepEqual(body.error.fields, { password: '비밀번호를 입력해 주세요.' });
  });
});

describe('PUT /me/password', () => {
  const changePassword = (user, code, password = NEW_PASSWORD) =>
    api.put('/me/password').set(user.headers).send({ code, password });

  it('sets a first password', async () => {
    const user = await createUser(context, { email: EMAIL });
    const { body } = await changePassword(user, await requestCode(EMAIL)).expect(200);

    assert.equal(body.hasPassword, true);
    await logIn(NEW_PASSWORD).expect(200);
  });

  it('ends every session but the current one', async () => {
    const user = await createUserWithPassword();
    const otherSession = await signIn(context, user);
    await changePassword(user, await requestCode(EMAIL));

    await api.get('/me').set(user.headers).expect(200);
    await api.get('/me').set(otherSession.headers).expect(401);
  });

  it("rejects another user's code", async () => {
    const user = await createUserWithPassword();
    const otherUser = await createUser(context);
    await changePassword(user, await requestCode(otherUser.email)).expect(400);
  });

  it('rejects a short password without using up the code', async () => {
    const user = await createUserWithPassword();
    const code = await requestCode(EMAIL);

    await changePassword(user, code, '1234567').expect(400);
    await changePassword(user, code).expect(200);
  });
});

describe('POST /auth/password/reset', () => {
  const resetPassword = (code) =>
    api.post('/auth/password/reset').send({ email: EMAIL, code, password: NEW_PASSWORD });

  it('replaces the password', async () => {
    await createUserWithPassword();
    await resetPassword(await requestCode(EMAIL)).expect(200);

    await logIn(PASSWORD).expect(400);
    await logIn(NEW_PASSWORD).expect(200);
  });

  it('replaces all sessions with a new one', async () => {
    const user = await createUserWithPassword();
    const { body } = await resetPassword(await requestCode(EMAIL));

    await api.get('/me').set(user.headers).expect(401);
    await api.get('/me').set(buildAuthHeaders(body.accessToken)).expect(200);
  });

  it('keeps the password when the code is wrong', async () => {
    await createUserWithPassword();
    await resetPassword(getWrongCode(await requestCode(EMAIL))).expect(400);
    await logIn(PASSWORD).expect(200);
  });
});
