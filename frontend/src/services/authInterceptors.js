import { HttpStatusCode } from 'axios';
import { once } from 'es-toolkit';
import { signInStrings } from '../constants/strings/account';
import { getSession } from '../stores/sessionStore';
import { showToast } from '../stores/toastStore';
import { apiClient } from './apiClient';
import { endSession, isCurrentSession, replaceTokens } from './session';
import { promptSignIn, waitForSignInPrompt } from './signInPrompt';

const REFRESH_PATH = '/auth/refresh';

let pendingRefresh = null;

const isUnauthorized = (error) => error.response?.status === HttpStatusCode.Unauthorized;

function attachSession(config) {
  const session = getSession();
  if (session) config.headers.setAuthorization(`Bearer ${session.accessToken}`);
  return { ...config, session };
}

function expireSession(session) {
  if (!isCurrentSession(session)) return;
  endSession();
  showToast(signInStrings.sessionExpired);
  promptSignIn();
}

/** Only a refusal ends the session. A network or server error is passed on to the caller. */
async function refreshSession(session) {
  try {
    const response = await apiClient.post(REFRESH_PATH, { refreshToken: session.refreshToken });
    await replaceTokens(session, response.data);
  } catch (error) {
    if (!isUnauthorized(error)) throw error;
    expireSession(session);
  }
}

/** A refresh token works once, so simultaneous 401 responses share one refresh. */
function shareRefresh(session) {
  pendingRefresh ??= refreshSession(session).finally(() => {
    pendingRefresh = null;
  });
  return pendingRefresh;
}

async function retryUnauthorized(error) {
  const { config } = error;
  if (!isUnauthorized(error) || !config.session || config.url === REFRESH_PATH) throw error;

  if (config.isRetry) expireSession(config.session);
  else if (isCurrentSession(config.session)) await shareRefresh(config.session);

  // A write is the user's own tap, so it is carried out if the same user signs in again.
  if (config.method !== 'get') await waitForSignInPrompt();
  if (getSession()?.userId !== config.session.userId) throw error;
  return apiClient.request({ ...config, isRetry: true });
}

export const installAuthInterceptors = once(() => {
  apiClient.interceptors.request.use(attachSession);
  apiClient.interceptors.response.use(null, retryUnauthorized);
});
