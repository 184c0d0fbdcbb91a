import { useMutation, useQuery } from '@tanstack/react-query';
import { accountStrings } from '../constants/strings/account';
import {
  changePassword,
  deleteAccount,
  fetchProfile,
  resetPassword,
  revokeSession,
  signInWithCode,
  signInWithPassword,
  updateProfile,
} from '../services/accountsApi';
import { endSession, startSession } from '../services/session';
import { updateCachedData } from '../services/userCache';
import { clearDrafts } from '../stores/draftStore';
import { getSession } from '../stores/sessionStore';
import { showToast } from '../stores/toastStore';
import { FORM_META } from './useMutationForm';
import { useUserKey, useUserQueryOptions } from './useSession';

const PROFILE_KEY = ['profile'];

const SIGN_IN_REQUESTS = {
  code: signInWithCode,
  password: signInWithPassword,
  passwordReset: resetPassword,
};

export function useProfile() {
  return useQuery({ ...useUserQueryOptions(PROFILE_KEY), queryFn: fetchProfile });
}

/** `method` is 'code', 'password' or 'passwordReset'. */
export function useSignIn(method) {
  return useMutation({
    mutationFn: SIGN_IN_REQUESTS[method],
    onSuccess: startSession,
    meta: FORM_META,
  });
}

function useProfileMutation(mutationFn) {
  const queryKey = useUserKey(PROFILE_KEY);
  return useMutation({
    mutationFn,
    onSuccess: (profile) => updateCachedData(queryKey, () => profile),
    meta: FORM_META,
  });
}

export function useUpdateProfile() {
  return useProfileMutation(updateProfile);
}

export function useChangePassword() {
  return useProfileMutation(changePassword);
}

async function finishSignOut(message) {
  clearDrafts();
  await endSession();
  showToast(message);
}

/** Needs the server: a session that ended only on the phone would go on receiving pushes. */
export function useSignOut() {
  return useMutation({
    mutationFn: () => revokeSession(getSession()),
    onSuccess: () => finishSignOut(accountStrings.signedOut),
  });
}

export function useDeleteAccount() {
  return useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => finishSignOut(accountStrings.deleted),
  });
}
