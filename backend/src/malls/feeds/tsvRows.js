import { difference } from 'es-toolkit';
import { readDelimitedRecords } from './delimitedRecords.js';
import { FeedError } from './feedError.js';

/** Maps "Sale Price", "g:sale_price" and "shipping(country:price)" to their attribute names. */
function normalizeColumnName(cell) {
  return cell
    .toLowerCase()
    .replace(/^g:|\(.*/g, '')
    .trim()
    .replaceAll(' ', '_');
}

function countFilledColumns(cells) {
  return cells.findLastIndex((cell) => cell.trim() !== '') + 1;
}

function parseHeader({ line, cells }, requiredColumns) {
  const columns = cells.slice(0, countFilledColumns(cells)).map(normalizeColumnName);
  const missingColumns = difference(requiredColumns, columns);
  if (missingColumns.length > 0) {
    throw new FeedError(
      `line ${line}: expected a tab-separated header with the columns ${missingColumns.join(', ')}`,
    );
  }
  return columns;
}

function parseRow({ line, cells }, columns) {
  if (cells.length < columns.length || countFilledColumns(cells) > columns.length) {
    // The cells are shifted, but these two usually still tell which item the row is about.
    const link = cells.find((cell) => cell.startsWith('http'));
    const fields = { id: cells[columns.indexOf('id')], link };
    return { line, fields, error: `expected ${columns.length} columns, got ${cells.length}` };
  }
  const fields = {};
  columns.forEach((column, index) => {
    const value = cells[index].trim();
    if (value !== '') fields[column] = value;
  });
  return { line, fields };
}

/** Yields `{ line, fields, error? }` for each row under the header. */
export async function* readTsvRows(textStream, { requiredColumns, isQuoted }) {
  let columns;
  let lastRecord;
  for await (const record of readDelimitedRecords(textStream, { delimiter: '\t', isQuoted })) {
    if (columns) yield parseRow(record, columns);
    columns ??= parseHeader(record, requiredColumns);
    lastRecord = record;
  }

  if (!lastRecord) throw new FeedError('the feed is empty');
  if (lastRecord.cells.length < columns.length) {
    throw new FeedError(`line ${lastRecord.line}: the feed is cut off inside a row`);
  }
}
