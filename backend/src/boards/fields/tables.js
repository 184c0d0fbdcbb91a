import { getText, splitSelection } from './text.js';

/** Returns the value cell of the row whose heading starts with `label`, or an empty selection. */
export function findLabeledCell(table, label) {
  const rows = table.find('tr');
  const row = splitSelection(rows).find((each) => getText(each.children())?.startsWith(label));
  return row ? row.children().slice(1).last() : rows.slice(0, 0);
}
