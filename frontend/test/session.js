import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { navigationRef } from '../src/navigation/navigationRef';
import { startSession } from '../src/services/session';
import { finishSignInPrompt } from '../src/services/signInPrompt';

const SESSION_KEY = 'salgak.session';

export const PROFILE = {
  id: 'user-1',
  email: 'mina@example.com',
  nickname: '알뜰한수달',
  hasPassword: false,
};

export const SIGN_IN_RESPONSE = {
  user: PROFILE,
  accessToken: 'access-9',
  refreshToken: 'refresh-9',
};

/** Saves a session for the next `renderScreen` to restore. */
export function storeSession() {
  const session = { userId: PROFILE.id, accessToken: 'access-1', refreshToken: 'refresh-1' };
  return AsyncStorage.setItem(SESSION_KEY, JSON.stringify(session));
}

export async function getStoredSession() {
  return JSON.parse(await AsyncStorage.getItem(SESSION_KEY));
}

/** Does what the Sign-in screen does on closing. Without `signInResponse`, the user cancelled. */
export async function closeSignIn(signInResponse) {
  if (signInResponse) await act(() => startSession(signInResponse));
  await act(async () => navigationRef.goBack());
  await act(async () => finishSignInPrompt());
}
