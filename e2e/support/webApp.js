import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import express, { Router } from 'express';
import { runExpo } from '../../dev/expo.js';

/** Exports the dev entry point for the web, unless WEB_APP_DIRECTORY names an earlier export. */
export async function exportWebApp() {
  if (process.env.WEB_APP_DIRECTORY)
    return { directory: process.env.WEB_APP_DIRECTORY, remove() {} };

  const directory = await mkdtemp(path.join(tmpdir(), 'salgak-web-'));
  await runExpo(['export', '--platform', 'web', '--output-dir', directory]);
  return { directory, remove: () => rm(directory, { recursive: true }) };
}

/** Serves the app beside the API. A path such as `/deals/:id` is a screen only when navigated to. */
export function createWebAppRouter(directory) {
  const router = Router();
  router.use(express.static(directory));
  router.use((request, response, next) => {
    const isNavigation = request.get('Sec-Fetch-Mode') === 'navigate';
    if (!isNavigation || request.path.startsWith('/dev')) return next();
    response.set('Cache-Control', 'no-store').sendFile('index.html', { root: directory });
  });
  return router;
}
