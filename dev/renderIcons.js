// Renders the app's PNG icons from frontend/assets/mark.svg. Run it after changing the mark.
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { LAUNCH_OPTIONS } from '../e2e/support/browser.js';

const ASSETS_URL = new URL('../frontend/assets/', import.meta.url);
const BRAND_GRADIENT = 'linear-gradient(160deg, #14958A, #0B5F59)';

// Android crops an adaptive icon to its central 61%, and draws a notification icon in one color.
const ICONS = [
  { fileName: 'icon.png', size: 1024, markScale: 0.8, background: BRAND_GRADIENT },
  { fileName: 'adaptive-icon.png', size: 1024, markScale: 0.56 },
  { fileName: 'splash-icon.png', size: 512, markScale: 0.7 },
  { fileName: 'notification-icon.png', size: 96, markScale: 1, filter: 'brightness(0) invert(1)' },
];

function buildIconPage(markSvg, { markScale, background = 'none', filter = 'none' }) {
  return `<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
    <div style="display: grid; width: ${markScale * 100}vw; filter: ${filter}">${markSvg}</div>
  </body>`;
}

const markSvg = await readFile(new URL('mark.svg', ASSETS_URL), 'utf8');
const browser = await chromium.launch(LAUNCH_OPTIONS);

for (const { fileName, size, ...appearance } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(buildIconPage(markSvg, appearance));
  await page.screenshot({
    path: fileURLToPath(new URL(fileName, ASSETS_URL)),
    omitBackground: true,
  });
}
await browser.close();
