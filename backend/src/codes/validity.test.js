import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { canReplaceCode } from './validity.js';

const TODAY = '2027-01-08';
const POST = { sourceType: 'community', sourceUrl: 'https://board.example/1' };
const OTHER_POST = { sourceType: 'community', sourceUrl: 'https://board.example/2' };
const OFFICIAL = { sourceType: 'official', sourceUrl: 'https://site.example/deals' };
const MODERATOR = { sourceType: 'moderator', sourceUrl: null };

function canReplace(storedFields, source) {
  const stored = { valid: true, expiresAt: null, lastCheckedAt: TODAY, ...storedFields };
  return canReplaceCode(stored, source, TODAY);
}

describe('canReplaceCode', () => {
  it('lets a source update its own code', () => {
    assert.equal(canReplace(POST, POST), true);
  });

  it('keeps the first of two posts while its code is valid', () => {
    assert.equal(canReplace(POST, OTHER_POST), false);
    assert.equal(canReplace({ ...POST, valid: false }, OTHER_POST), true);
  });

  it('prefers the official page to a post', () => {
    assert.equal(canReplace(POST, OFFICIAL), true);
  });

  it("prefers a moderator's entry to the official page", () => {
    assert.equal(canReplace(MODERATOR, OFFICIAL), false);
  });

  it('does not let a post revive a code that the official page has just withdrawn', () => {
    assert.equal(canReplace({ ...OFFICIAL, valid: false }, POST), false);
  });

  it('lets any source take over a code that is unconfirmed for seven days', () => {
    assert.equal(canReplace({ ...MODERATOR, lastCheckedAt: '2027-01-01' }, POST), true);
  });

  it('never replaces a hidden code', () => {
    assert.equal(canReplace({ ...POST, isHidden: true }, OFFICIAL), false);
  });
});
