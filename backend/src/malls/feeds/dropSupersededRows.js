// Bounds the memory. A longer feed is handled in parts, which are still applied in order.
const MAX_BUFFERED_ROW_COUNT = 50_000;

/**
 * A summary feed can list each change of an item. Of those rows, this yields only the last. If the
 * feed is cut off, the buffered rows are discarded, since the lost part may supersede them.
 */
export async function* dropSupersededRows(rows) {
  let rowsById = new Map();
  for await (const row of rows) {
    if (row.error) yield row;
    else rowsById.set(row.id, row);

    if (rowsById.size === MAX_BUFFERED_ROW_COUNT) {
      yield* rowsById.values();
      rowsById = new Map();
    }
  }
  yield* rowsById.values();
}
