import { navigationRef } from '../navigation/navigationRef';
import { getSession } from '../stores/sessionStore';
import { ensureOnline } from './connectivity';

let prompt = null;
let resolvePrompt = null;

/** Opens Sign-in above the current screen. Resolves when it closes, with or without a session. */
export function promptSignIn() {
  prompt ??= new Promise((resolve) => {
    resolvePrompt = resolve;
  });
  navigationRef.navigate('SignIn');
  return prompt;
}

/** Resolves when no sign-in prompt is open. */
export async function waitForSignInPrompt() {
  await prompt;
}

/** The Sign-in screen calls this once it has closed. */
export function finishSignInPrompt() {
  resolvePrompt?.();
  prompt = null;
}

export function openSignIn() {
  if (ensureOnline()) promptSignIn();
}

/** Runs `action` if the app is online and the user is signed in, or signs in when prompted. */
export async function runAsUser(action) {
  if (!ensureOnline()) return;
  if (!getSession()) await promptSignIn();
  if (getSession()) action();
}
