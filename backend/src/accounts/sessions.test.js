import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createApiClient } from '../../test/api.js';
import { countConcurrentStatuses } from '../../test/rateLimits.js';
import { setUpTestContext } from '../../test/testContext.js';
import { buildAuthHeaders, createUser, signIn } from '../../test/users.js';

const context = await setUpTestContext();
const api = createApiClient(context);
const { clock } = context;

const getProfile = ({ accessToken }) => api.get('/me').set(buildAuthHeaders(accessToken));
const sendRefresh = ({ refreshToken }) => api.post('/auth/refresh').send({ refreshToken });
const signOut = ({ refreshToken }) => api.post('/auth/logout').send({ refreshToken });
const refreshTokens = async (tokens) => (await sendRefresh(tokens).expect(200)).body;

describe('access tokens', () => {
  it('expire after 15 minutes', async () => {
    const user = await createUser(context);
    clock.advance({ minutes: 14, seconds: 59 });
    await getProfile(user).expect(200);
    clock.advance({ seconds: 1 });
    await getProfile(user).expect(401);
  });

  it('must be signed with our secret', async () => {
    const config = { ...context.config, AUTH_SECRET: 'another-secret-of-sufficient-length' };
    await getProfile(await createUser({ ...context, config })).expect(401);
  });

  it('cannot be replaced by a refresh token', async () => {
    const { refreshToken } = await createUser(context);
    await getProfile({ accessToken: refreshToken }).expect(401);
  });

  it('must be well formed', async () => {
    await getProfile({ accessToken: 'not.a.token' }).expect(401);
  });
});

describe('POST /auth/refresh', () => {
  it('replaces an expired access token', async () => {
    const user = await createUser(context);
    clock.advance({ hours: 1 });
    await getProfile(await refreshTokens(user)).expect(200);
  });

  it('rotates the refresh token', async () => {
    const user = await createUser(context);
    assert.notEqual((await refreshTokens(user)).refreshToken, user.refreshToken);
  });

  it('accepts the same token again days after its response was lost', async () => {
    const user = await createUser(context);
    await sendRefresh(user);
    clock.advance({ days: 3 });
    await getProfile(await refreshTokens(user)).expect(200);
  });

  it('accepts a timed-out request that arrives just after its retry', async () => {
    const user = await createUser(context);
    const tokens = await refreshTokens(user);
    await getProfile(tokens);
    clock.advance({ seconds: 20 });

    await sendRefresh(user).expect(200);
    await sendRefresh(tokens).expect(200);
  });

  it('accepts simultaneous requests with one token', async () => {
    const user = await createUser(context);
    assert.deepEqual(await countConcurrentStatuses(5, () => sendRefresh(user)), { 200: 5 });
  });

  it('ends the session when a token is reused after its successor was used', async () => {
    const user = await createUser(context);
    const tokens = await refreshTokens(user);
    await getProfile(tokens).expect(200);
    clock.advance({ minutes: 1 });

    await sendRefresh(user).expect(401);
    await getProfile(tokens).expect(401);
    await sendRefresh(tokens).expect(401);
  });

  it('ends the session when a token two rotations old is reused', async () => {
    const user = await createUser(context);
    const tokens = await refreshTokens(await refreshTokens(user));

    await sendRefresh(user).expect(401);
    await sendRefresh(tokens).expect(401);
  });

  it('rejects a session that was idle for 90 days', async () => {
    const user = await createUser(context);
    clock.advance({ days: 90 });
    const { body } = await sendRefresh(user).expect(401);
    assert.equal(body.error.code, 'session_expired');
  });

  it('extends the session', async () => {
    const user = await createUser(context);
    clock.advance({ days: 89 });
    const tokens = await refreshTokens(user);
    clock.advance({ days: 89 });
    await sendRefresh(tokens).expect(200);
  });

  it('rejects an access token', async () => {
    const { accessToken } = await createUser(context);
    await sendRefresh({ refreshToken: accessToken }).expect(401);
  });

  it('rejects a body without a token', async () => {
    await sendRefresh({}).expect(400);
  });
});

describe('POST /auth/logout', () => {
  it('stops both tokens at once', async () => {
    const user = await createUser(context);
    await signOut(user).expect(204);

    await getProfile(user).expect(401);
    await sendRefresh(user).expect(401);
  });

  it("keeps the user's other sessions", async () => {
    const user = await createUser(context);
    const otherSession = await signIn(context, user);
    await signOut(user);
    await getProfile(otherSession).expect(200);
  });

  it('succeeds for an unknown token', async () => {
    await signOut({ refreshToken: 'unknown' }).expect(204);
  });
});
