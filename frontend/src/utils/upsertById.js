/** Replaces the item that has the id of `item`, or puts `item` first when there is none. */
export function upsertById(items, item) {
  if (!items.some(({ id }) => id === item.id)) return [item, ...items];
  return items.map((existing) => (existing.id === item.id ? item : existing));
}
