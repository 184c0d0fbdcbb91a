import { test as base, expect } from '@playwright/test';
import { startBackend } from './backend.js';

// Chromium itself logs each 4xx response and failed request, which tests cause on purpose.
const NETWORK_MESSAGE_PREFIX = 'Failed to load resource';

function collectConsoleProblems(page) {
  const problems = [];
  page.on('pageerror', (error) => problems.push(error.stack));
  page.on('console', (message) => {
    const isProblem = ['warning', 'error'].includes(message.type());
    if (isProblem && !message.text().startsWith(NETWORK_MESSAGE_PREFIX))
      problems.push(message.text());
  });
  return problems;
}

export const test = base.extend({
  webAppDirectory: [process.env.WEB_APP_DIRECTORY, { scope: 'worker' }],

  workerBackend: [
    async ({ webAppDirectory }, use) => {
      const backend = await startBackend(webAppDirectory);
      await use(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],

  /** The result of `startBackend`, with an empty database and simulator. */
  backend: async ({ workerBackend }, use) => {
    await workerBackend.reset();
    await use(workerBackend);
  },

  baseURL: ({ backend }, use) => use(backend.origin),

  page: async ({ page }, use) => {
    const problems = collectConsoleProblems(page);
    await use(page);
    expect(problems, 'console warnings and errors').toEqual([]);
  },
});

export { expect };
