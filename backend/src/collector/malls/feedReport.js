import { mergeWith } from 'es-toolkit';

const MAX_REPORTED_ROW_COUNT = 20;

/** What one run of a feed has seen. `extent` is kept for the next run to compare itself with. */
export class FeedReport {
  counts = {};
  extent = { itemCount: 0, lastItemKey: null };
  invalidItemKeys = new Set();
  rowErrors = [];
  #previousExtent;
  #hasPreviousLastItem = false;

  constructor(previousExtent) {
    this.#previousExtent = previousExtent ?? { itemCount: Infinity, lastItemKey: null };
  }

  addCounts(counts) {
    mergeWith(this.counts, counts, (total, count) => (total ?? 0) + count);
  }

  addItem({ itemKey }) {
    this.extent = { itemCount: this.extent.itemCount + 1, lastItemKey: itemKey };
    this.#hasPreviousLastItem ||= itemKey === this.#previousExtent.lastItemKey;
  }

  addInvalidRow({ line, error, itemKey }) {
    this.addCounts({ 'invalid-row': 1 });
    if (itemKey) this.invalidItemKeys.add(itemKey);
    if (this.rowErrors.length < MAX_REPORTED_ROW_COUNT)
      this.rowErrors.push(`line ${line}: ${error}`);
  }

  /**
   * A text feed that is cut at a line end is still well-formed. The sign of it is that the feed is
   * shorter than last time and has lost its last item.
   */
  isPossiblyCutOff() {
    const { itemCount } = this.extent;
    const isShorter = itemCount < this.#previousExtent.itemCount;
    return itemCount === 0 || (isShorter && !this.#hasPreviousLastItem);
  }
}
