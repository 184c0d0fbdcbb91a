import { readDelimitedRecords } from './delimitedRecords.js';
import { FeedError } from './feedError.js';

const COLUMNS_BY_TAG = new Map([
  ['<<<mapid', 'id'],
  ['<<<pname', 'title'],
  ['<<<price', 'price_pc'],
  ['<<<pgurl', 'link'],
  ['<<<igurl', 'image_link'],
  ['<<<deliv', 'shipping'],
  ['<<<class', 'class'],
]);

/**
 * Reads the old Naver EP format, which has one `<<<tag>>>value` a line. Yields
 * `{ line, fields, error? }` with the column names of EP 3.0.
 */
export async function* readTaggedRows(textStream) {
  let row = null;
  let hasRows = false;
  for await (const { line, cells } of readDelimitedRecords(textStream, { delimiter: '>>>' })) {
    const tag = cells[0].trim();
    const value = cells.slice(1).join('>>>').trim();
    if (tag === '<<<begin') {
      if (row) yield { ...row, error: 'expected <<<ftend>>> before the next <<<begin>>>' };
      row = { line, fields: {} };
      hasRows = true;
    } else if (row && tag === '<<<ftend') {
      yield row;
      row = null;
    } else if (row && value !== '' && COLUMNS_BY_TAG.has(tag)) {
      row.fields[COLUMNS_BY_TAG.get(tag)] = value;
    }
  }

  if (!hasRows) throw new FeedError('expected at least one <<<begin>>> line');
  if (row) throw new FeedError(`line ${row.line}: the feed is cut off inside a row`);
}
