import { create } from 'zustand';

/** `session` is `{ userId, accessToken, refreshToken }`, or null for a guest. */
export const useSessionStore = create(() => ({ session: null }));

export function getSession() {
  return useSessionStore.getState().session;
}

export function setSession(session) {
  useSessionStore.setState({ session });
}
