import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { apiMock } from '../../test/apiMock';
import { getCurrentRoute, renderElement } from '../../test/render';
import { createDeferredReply, getRequestBodies } from '../../test/requests';
import { closeSignIn, getStoredSession, SIGN_IN_RESPONSE, storeSession } from '../../test/session';
import { getSession } from '../stores/sessionStore';
import { api } from './apiClient';
import { endSession } from './session';

const NEW_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };

const rejectFirstToken = ({ headers }) =>
  headers.Authorization === 'Bearer access-1' ? [401] : [200, headers.Authorization];

/** Resolves with the response body, or with the error. */
const settleRequest = (request) => request.catch((error) => error);

describe('auth interceptors', () => {
  beforeEach(async () => {
    await storeSession();
    await renderElement(null);
    apiMock.onAny('/me').reply(rejectFirstToken);
  });

  it('sends no token for a guest', async () => {
    await endSession();

    expect(await api.get('/me')).toBeUndefined();
  });

  it('shares one refresh between simultaneous requests', async () => {
    apiMock.onPost('/auth/refresh').reply(200, NEW_TOKENS);

    const responses = await Promise.all([api.get('/me'), api.patch('/me')]);

    expect(responses).toEqual(['Bearer access-2', 'Bearer access-2']);
    expect(getRequestBodies('post', '/auth/refresh')).toEqual([{ refreshToken: 'refresh-1' }]);
  });

  it('does not refresh again for a 401 that arrives after the refresh', async () => {
    const slowReply = createDeferredReply();
    apiMock.onGet('/keywords').replyOnce(slowReply.reply).onGet('/keywords').reply(200);
    apiMock.onPost('/auth/refresh').reply(200, NEW_TOKENS);
    const slowRequest = api.get('/keywords');
    await api.get('/me');

    slowReply.respond(401);
    await slowRequest;

    expect(apiMock.history.post).toHaveLength(1);
  });

  it('saves the new tokens before their first use', async () => {
    apiMock.onPost('/auth/refresh').reply(200, NEW_TOKENS);
    apiMock.onGet('/keywords').replyOnce(401);
    apiMock.onGet('/keywords').reply(async () => [200, await getStoredSession()]);

    expect(await api.get('/keywords')).toMatchObject(NEW_TOKENS);
  });

  it('uses the new tokens even if the token store fails', async () => {
    apiMock.onPost('/auth/refresh').reply(200, NEW_TOKENS);
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('Keychain unavailable'));

    expect(await api.get('/me')).toBe('Bearer access-2');
  });

  it.each([
    ['a network error', (handler) => handler.networkError()],
    ['a timeout', (handler) => handler.timeout()],
    ['a 429', (handler) => handler.reply(429)],
    ['a 503', (handler) => handler.reply(503)],
  ])('keeps the session when the refresh fails with %s', async (name, stubFailure) => {
    stubFailure(apiMock.onPost('/auth/refresh'));

    await expect(api.get('/me')).rejects.toMatchObject({ name: 'ApiError' });

    expect(getSession()).toMatchObject({ refreshToken: 'refresh-1' });
  });

  it('does not restore a session that ended during its refresh', async () => {
    apiMock.onPost('/auth/refresh').reply(() => endSession().then(() => [200, NEW_TOKENS]));

    await settleRequest(api.get('/me'));

    expect([getSession(), await getStoredSession()]).toEqual([null, null]);
  });

  it('ends the session and opens Sign-in when the refresh is refused', async () => {
    apiMock.onPost('/auth/refresh').reply(401);

    await act(() => settleRequest(api.get('/me')));

    expect(await getStoredSession()).toBeNull();
    expect(getCurrentRoute().name).toBe('SignIn');
  });

  it('opens Sign-in instead of refreshing twice', async () => {
    apiMock.onGet('/keywords').reply(401);
    apiMock.onPost('/auth/refresh').reply(200, NEW_TOKENS);

    await act(() => settleRequest(api.get('/keywords')));

    expect(apiMock.history.post).toHaveLength(1);
    expect(getCurrentRoute().name).toBe('SignIn');
  });

  describe('a write whose session has expired', () => {
    let outcome;

    beforeEach(async () => {
      apiMock.onPost('/auth/refresh').reply(401);
      outcome = settleRequest(api.delete('/me'));
      await screen.findByText(/로그인이 만료됐어요/);
      await waitFor(() => expect(getCurrentRoute().name).toBe('SignIn'));
    });

    it('is repeated when the same user signs in', async () => {
      await closeSignIn(SIGN_IN_RESPONSE);

      expect(await outcome).toBe('Bearer access-9');
    });

    it('is not repeated for another user', async () => {
      await closeSignIn({ ...SIGN_IN_RESPONSE, user: { id: 'user-2' } });

      expect(await outcome).toMatchObject({ status: 401 });
      expect(apiMock.history.delete).toHaveLength(1);
    });

    it('fails when Sign-in is cancelled', async () => {
      await closeSignIn();

      expect(await outcome).toMatchObject({ status: 401 });
    });
  });
});
