import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { sortBy, uniqBy } from 'es-toolkit';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
const BUNDLED_WORKSPACES = ['frontend', 'common'];
const LICENSE_FILES = ['LICENSE', 'LICENSE.md', 'LICENSE.txt', 'dist/LICENSE.txt'];

export const LICENSES_PATH = path.join(ROOT_DIRECTORY, 'frontend/src/constants/licenses.json');

const readManifest = (directory) => JSON.parse(readFileSync(path.join(directory, 'package.json')));

function readLicense(name, searchPaths) {
  const directory = searchPaths.map((searchPath) => path.join(searchPath, name)).find(existsSync);
  const licensePath = LICENSE_FILES.map((file) => path.join(directory, file)).find(existsSync);
  if (!licensePath) throw new Error(`Package ${name} has none of ${LICENSE_FILES.join(', ')}.`);

  // Paragraphs are unwrapped, because a phone is narrower than the file's lines.
  const paragraphs = readFileSync(licensePath, 'utf8')
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());
  return { name, license: readManifest(directory).license, text: paragraphs.join('\n\n') };
}

function collectWorkspaceLicenses(workspace) {
  const directory = path.join(ROOT_DIRECTORY, workspace);
  const require = createRequire(path.join(directory, 'package.json'));
  return Object.keys(readManifest(directory).dependencies)
    .filter((name) => !name.startsWith('@salgak/'))
    .map((name) => readLicense(name, require.resolve.paths(name)));
}

/** Returns `{ name, license, text }` for each direct dependency of the app. */
export function collectLicenses() {
  const licenses = BUNDLED_WORKSPACES.flatMap(collectWorkspaceLicenses);
  return sortBy(
    uniqBy(licenses, ({ name }) => name),
    ['name'],
  );
}
