import { noop } from 'es-toolkit';
import { getSession, setSession } from '../stores/sessionStore';
import { clearUserCache } from './userCache';

const SESSION_KEY = 'salgak.session';

let tokenStore;

// If the token store fails, the session still works until the app closes.
const persistSession = (session) =>
  tokenStore.setItem(SESSION_KEY, JSON.stringify(session)).catch(noop);

/** Loads the session saved in `injectedTokenStore`, and saves every later change there. */
export async function restoreSession(injectedTokenStore) {
  tokenStore = injectedTokenStore;
  setSession(JSON.parse(await tokenStore.getItem(SESSION_KEY)));
}

export async function startSession({ user, accessToken, refreshToken }) {
  const session = { userId: user.id, accessToken, refreshToken };
  await persistSession(session);
  clearUserCache();
  setSession(session);
}

export async function endSession() {
  clearUserCache();
  setSession(null);
  // The server has already revoked the tokens, so a copy that stays behind is harmless.
  await tokenStore.removeItem(SESSION_KEY).catch(noop);
}

/** False once `session` has ended or its tokens have been replaced. */
export function isCurrentSession(session) {
  return getSession()?.accessToken === session.accessToken;
}

/** Saves `tokens` before they are used: after their first use, the old refresh token is revoked. */
export async function replaceTokens(session, tokens) {
  const nextSession = { ...session, ...tokens };
  // The user can sign out during the refresh, and again during the save.
  if (isCurrentSession(session)) await persistSession(nextSession);
  if (isCurrentSession(session)) setSession(nextSession);
}
