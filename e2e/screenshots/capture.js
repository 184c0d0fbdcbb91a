import { addMinutes } from 'date-fns';
import { noop } from 'es-toolkit';
import { expectAccessible } from '../support/accessibility.js';
import { returnToForeground } from '../support/appState.js';
import { startBackend } from '../support/backend.js';
import { test as base, expect } from '../support/fixtures.js';
import { goOffline, interceptApiRequests } from '../support/network.js';
import { setPushPermission } from '../support/push.js';
import { signInPage, storeSession } from '../support/users.js';
import { populateBackend } from './populateBackend.js';
import { SCREENS } from './screens.js';

const COLOR_SCHEMES = ['light', 'dark'];
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
  { width: 1024, height: 1366 },
];
const ANIMATION_DURATION_MS = 600;
const POPULATE_TIMEOUT_MS = 600_000;

const NETWORK_CONDITIONS = {
  loading: (page) => interceptApiRequests(page, noop),
  error: (page) => interceptApiRequests(page, (route) => route.fulfill({ status: 500 })),
  offline: goOffline,
};

const test = base.extend({
  populated: [
    async ({ webAppDirectory }, use) => {
      const backend = await startBackend(webAppDirectory);
      await use({ ...backend, ...(await populateBackend(backend, process.env.POSTS_FILE)) });
      await backend.stop();
    },
    { scope: 'worker', timeout: POPULATE_TIMEOUT_MS },
  ],
});

async function captureVariants(page, name) {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      // This waits until two consecutive frames are equal, and then saves one.
      await expect(page).toHaveScreenshot([`${colorScheme}-${viewport.width}`, `${name}.png`]);
    }
    await expectAccessible(page);
  }
}

for (const { name, path, states = ['full'], prepare } of SCREENS) {
  for (const state of states) {
    test(`${name}-${state}`, async ({ page, backend: emptyBackend, populated }) => {
      const backend = state === 'empty' ? emptyBackend : populated;
      if (state === 'empty') await signInPage(page, backend);
      else if (state !== 'guest') await storeSession(page, backend, populated.user);
      await page.clock.setSystemTime(addMinutes(backend.clock.now(), 3));
      await NETWORK_CONDITIONS[state]?.(page);

      await page.goto(backend.origin + path.replace(/:(\w+)/, (match, key) => populated.ids[key]));
      await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
      await setPushPermission(page, state === 'empty' ? 'denied' : 'granted');
      await returnToForeground(page);
      await prepare?.(page);
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      if (state !== 'loading')
        await expect(page.getByTestId('skeleton').filter({ visible: true })).toHaveCount(0);

      await captureVariants(page, `${name}-${state}`);
    });
  }
}
