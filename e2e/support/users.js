import { expect } from '@playwright/test';
import { createUser } from '../../backend/test/users.js';

/** Saves the session of `user` where the app restores it from. Call it before `page.goto`. */
export async function storeSession(page, backend, user) {
  const { id: userId, accessToken, refreshToken } = user;
  const value = JSON.stringify({ userId, accessToken, refreshToken });
  await page.context().setStorageState({
    cookies: [],
    origins: [{ origin: backend.origin, localStorage: [{ name: 'salgak.session', value }] }],
  });
}

/** Creates a user and stores their session. Returns the user, with `headers` for API requests. */
export async function signInPage(page, backend, userFields) {
  const user = await createUser(backend.context, userFields);
  await storeSession(page, backend, user);
  return user;
}

export function getCodeField(page) {
  return page.getByRole('textbox', { name: '인증번호' });
}

/** Waits for the code field, and fills in the code that was mailed to `email`. */
export async function enterMailedCode(page, backend, email) {
  await expect(getCodeField(page)).toBeAttached();
  await getCodeField(page).fill(backend.inbox.findLatestCode(email));
}

/** Completes the open Sign-in screen with a mailed code. */
export async function signInWithCode(page, backend, email = 'mina@example.com') {
  await page.getByRole('textbox', { name: '이메일' }).fill(email);
  await page.getByRole('button', { name: '인증번호 받기' }).tap();
  await enterMailedCode(page, backend, email);
  await expect(getCodeField(page)).not.toBeAttached();
}
