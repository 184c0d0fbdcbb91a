/** Turns `{ value: label }` into the `options` of a control. */
export function toOptions(labelsByValue) {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
}
