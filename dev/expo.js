import { execa } from 'execa';

export const DEV_APP_DIRECTORY = new URL('app/', import.meta.url);

/** Runs Expo's command line, by default on the dev entry point, without contacting Expo's servers. */
export function runExpo(args, { env, ...options } = {}) {
  return execa('expo', args, {
    cwd: DEV_APP_DIRECTORY,
    preferLocal: true,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' }),
      ...env,
    },
    ...options,
  });
}
