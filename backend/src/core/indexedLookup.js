/**
 * Builds `column = ANY(array)` so that PostgreSQL uses the column's index. Given the array itself,
 * it scans a table that has no statistics yet, as during a first import, for every batch.
 */
export function buildIndexedLookup(column, arrayExpression) {
  return `${column} = ANY(ARRAY(SELECT unnest(${arrayExpression})))`;
}
