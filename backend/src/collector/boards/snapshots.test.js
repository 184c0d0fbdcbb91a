import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { applyPost } from '../../deals/applyPost.js';
import { reconcileListRow, reconcilePostPage } from './snapshots.js';

const fromList = (fields) => (snapshots) =>
  reconcileListRow({ status: 'active', title: '키보드', ...fields }, snapshots);
const fromPage = (fields) => (snapshots) =>
  reconcilePostPage({ status: 'active', ...fields }, snapshots);

/** Applies each step to one deal, and returns the value of `field` after each. */
function traceField(field, steps) {
  let deal = { title: '' };
  let snapshots = {};
  return steps.map((reconcile) => {
    const { changes, ...newSnapshots } = reconcile(snapshots);
    snapshots = { ...snapshots, ...newSnapshots };
    deal = applyPost(deal, changes);
    return deal[field];
  });
}

describe('reconciling list rows with post pages', () => {
  it('keeps the wording of the list while neither side changes', () => {
    const list = fromList({ boardPrice: '￦9,900' });
    const page = fromPage({ boardPrice: '￦ 9,900 (KRW)' });
    const prices = traceField('boardPrice', [list, page, list, page]);
    assert.deepEqual(prices, ['￦9,900', '￦9,900', '￦9,900', '￦9,900']);
  });

  it('does not let a stale list undo an edit that the page showed', () => {
    const list = fromList({ title: '키보드 9,900원' });
    const titles = traceField('title', [
      list,
      fromPage({ title: '키보드 9,900원' }),
      fromPage({ title: '키보드 8,900원' }),
      list,
    ]);
    assert.deepEqual(titles.slice(2), ['키보드 8,900원', '키보드 8,900원']);
  });

  it('keeps the full title after the page completes a truncated one', () => {
    const list = fromList({ title: '[옥션]키보드 (39,0...', isTitleTruncated: true });
    const titles = traceField('title', [
      list,
      fromPage({ title: '[옥션] 키보드 (39,000원)' }),
      list,
    ]);
    assert.deepEqual(titles.slice(1), ['[옥션] 키보드 (39,000원)', '[옥션] 키보드 (39,000원)']);
  });

  it('takes an image from the page when the list has none', () => {
    const images = traceField('imageUrl', [
      fromList(),
      fromPage({ imageUrl: 'https://a.example/' }),
    ]);
    assert.deepEqual(images, [undefined, 'https://a.example/']);
  });

  it('does not let a page without an ended marker reopen a deal', () => {
    const statuses = traceField('postStatus', [fromList({ status: 'ended' }), fromPage()]);
    assert.deepEqual(statuses, ['ended', 'ended']);
  });

  it('does not let a stale list restore a deleted deal', () => {
    const steps = [fromList(), fromPage({ status: 'deleted' }), fromList()];
    assert.deepEqual(traceField('postStatus', steps), ['active', 'deleted', 'deleted']);
  });

  it('reopens a deal when the side that ended it says so', () => {
    const steps = [fromList({ status: 'ended' }), fromPage(), fromList()];
    assert.deepEqual(traceField('postStatus', steps), ['ended', 'ended', 'active']);
  });
});
