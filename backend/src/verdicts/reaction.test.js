import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildDeal } from '../../test/pricing.js';
import { summarizeReaction } from './reaction.js';

const getScore = (...fieldsList) => summarizeReaction(fieldsList.map(buildDeal)).score;

describe('the reaction score', () => {
  it('is 0 without evidence', () => {
    assert.equal(getScore(), 0);
  });

  it('stays near 0 with little evidence', () => {
    assert.equal(getScore({ upvotes: 1 }), 0.09);
    assert.equal(getScore({ commentSummary: { positive: 0, negative: 1 } }), -0.17);
  });

  it('approaches 1 and -1 with unanimous votes', () => {
    assert.equal(getScore({ upvotes: 990 }), 0.99);
    assert.equal(getScore({ downvotes: 990 }), -0.99);
  });

  it('does not take a board without downvotes as unanimous', () => {
    assert.equal(getScore({ upvotes: 90, downvotes: null }), 0.45);
  });

  it('lets negative comments outweigh a few upvotes', () => {
    assert.equal(getScore({ upvotes: 4, commentSummary: { positive: 1, negative: 12 } }), -0.45);
  });

  it('pools several posts', () => {
    assert.equal(getScore({ upvotes: 8 }, { downvotes: 2 }), 0.3);
  });
});
