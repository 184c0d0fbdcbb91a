// Exports the production app for iOS and Android, and fails if development code is in a bundle.
import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DEMO_MODERATOR, DEMO_PASSWORD, DEMO_USER } from './demo/accounts.js';
import { runExpo } from './expo.js';
import { STUB_TOKENS } from './stubApi/userFixtures.js';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_MODULE = /^\/?(dev|e2e|backend|frontend\/test)\/|node_modules\/@salgak\/dev/;
const TEST_CREDENTIALS = [
  DEMO_USER.email,
  DEMO_MODERATOR.email,
  DEMO_PASSWORD,
  ...Object.values(STUB_TOKENS),
];

function exportBundles(directory) {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // Without bytecode the bundles stay searchable text.
  return runExpo(
    ['export', ...platformArgs, '--no-bytecode', '--source-maps', '--output-dir', directory],
    {
      cwd: new URL('../frontend/', import.meta.url),
      env: {
        EXPO_PUBLIC_API_URL: 'https://api.example',
        EXPO_PUBLIC_CONTACT_EMAIL: 'help@salgak.example',
      },
    },
  );
}

async function checkBundle(directory, platform) {
  const readText = (filePath) => readFile(path.join(directory, filePath), 'utf8');
  const { bundle } = JSON.parse(await readText('metadata.json')).fileMetadata[platform];
  const code = await readText(bundle);
  const { sources } = JSON.parse(await readText(`${bundle}.map`));

  assert.ok(sources.includes('/frontend/App.js'), `The ${platform} source map lacks App.js`);
  const leaks = [
    ...sources.filter((source) => DEVELOPMENT_MODULE.test(source)),
    ...TEST_CREDENTIALS.filter((credential) => code.includes(credential)),
  ];
  assert.equal(leaks.length, 0, `The ${platform} bundle contains ${leaks.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, no development code and no test login`);
}

const directory = await mkdtemp(path.join(tmpdir(), 'salgak-bundles-'));
try {
  await exportBundles(directory);
  for (const platform of PLATFORMS) await checkBundle(directory, platform);
} finally {
  await rm(directory, { recursive: true });
}
