import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, it } from 'node:test';
import { collectLicenses, LICENSES_PATH } from './collectLicenses.js';

describe('collectLicenses', () => {
  it('includes the bundled font', () => {
    const { license, text } = collectLicenses().find(({ name }) => name === 'pretendard');
    assert.equal(license, 'OFL-1.1');
    assert.match(text, /SIL OPEN FONT LICENSE/);
  });

  it('equals the list that the app shows', () => {
    const shownLicenses = JSON.parse(readFileSync(LICENSES_PATH));
    assert.deepEqual(
      shownLicenses,
      collectLicenses(),
      'Run `npm run licenses` to update the list.',
    );
  });
});
