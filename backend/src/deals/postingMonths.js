// The index `deals_by_text` holds each deal's month, so a search can read one month at a time
// instead of every match in history. The expression must equal the one in the index.

const truncateToMonth = (timeSql) => `date_trunc('month', ${timeSql} AT TIME ZONE 'UTC')`;

/** Builds the SQL set of the months from that of `newestTimeSql` back to that of `oldestTimeSql`. */
export function buildMonthSeries(newestTimeSql, oldestTimeSql) {
  const [newestMonth, oldestMonth] = [newestTimeSql, oldestTimeSql].map(truncateToMonth);
  return `generate_series(${newestMonth}, ${oldestMonth}, interval '-1 month')`;
}

/** Builds the SQL condition that a deal was posted in `monthSql`, an element of a month series. */
export function buildMonthCondition(monthSql) {
  return `ARRAY[${truncateToMonth('posted_at')}] @> ARRAY[${monthSql}]`;
}
