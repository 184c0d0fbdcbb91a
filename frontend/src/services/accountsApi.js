import { api } from './apiClient';

export function requestCode(email) {
  return api.post('/auth/otp/request', { email });
}

export function signInWithCode({ email, code }) {
  return api.post('/auth/otp/verify', { email, code });
}

export function signInWithPassword({ email, password }) {
  return api.post('/auth/login', { email, password });
}

export function resetPassword({ email, code, password }) {
  return api.post('/auth/password/reset', { email, code, password });
}

/** Also unregisters the device that the session registered. */
export function revokeSession({ refreshToken }) {
  return api.post('/auth/logout', { refreshToken });
}

export function fetchProfile() {
  return api.get('/me');
}

export function updateProfile({ nickname }) {
  return api.patch('/me', { nickname });
}

export function changePassword({ code, password }) {
  return api.put('/me/password', { code, password });
}

export function deleteAccount() {
  return api.delete('/me');
}
