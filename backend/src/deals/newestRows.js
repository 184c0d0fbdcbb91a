import { DEAL_CARD_COLUMNS } from './dealCards.js';
import { buildFeedFilter } from './feedFilter.js';
import { buildMonthCondition, buildMonthSeries } from './postingMonths.js';

// Each query below reads about one page of rows, however many deals there are. The planner cannot
// choose between them, since it cannot tell common words from rare ones.

const RECENT_SCAN_ROW_COUNT = 1000;
const NEWEST_FIRST = 'posted_at DESC, sequence DESC';

function buildPageSql({ afterCursor, condition }, relation, order = NEWEST_FIRST) {
  return `SELECT ${DEAL_CARD_COLUMNS} FROM ${relation} AS deal
    WHERE ${afterCursor} AND ${condition} ORDER BY ${order} LIMIT $rowCount`;
}

/** Merges a page of each mall, because an index returns rows in order for `=` but not `= ANY`. */
function buildMallMergeSql({ afterCursor, anyMallCondition }) {
  return `SELECT ${DEAL_CARD_COLUMNS} FROM unnest($malls::text[]) AS mall, LATERAL (
      SELECT * FROM deals AS deal WHERE mall_name = mall AND ${afterCursor} AND ${anyMallCondition}
      ORDER BY ${NEWEST_FIRST} LIMIT $rowCount
    ) AS deal
    ORDER BY ${NEWEST_FIRST} LIMIT $rowCount`;
}

/** Scans the newest deals only, which fills the page if the words are common. */
function buildRecentScanSql(filter) {
  const recentDeals = `(
    SELECT * FROM deals WHERE ${filter.afterCursor}
    ORDER BY ${NEWEST_FIRST} LIMIT ${RECENT_SCAN_ROW_COUNT}
  )`;
  return buildPageSql(filter, recentDeals);
}

/** Searches the GIN index month by month until the page is full. OFFSET 0 rules out other plans. */
function buildMonthlySearchSql(filter) {
  const months = buildMonthSeries(
    `(SELECT max(posted_at) FROM deals WHERE ${filter.afterCursor})`,
    '(SELECT min(posted_at) FROM deals)',
  );
  const matchingDeals = `${months} WITH ORDINALITY AS months(month, month_number), LATERAL (
    SELECT * FROM deals WHERE ${filter.ginCondition} AND ${buildMonthCondition('month')} OFFSET 0
  )`;
  return buildPageSql(filter, matchingDeals, `month_number, ${NEWEST_FIRST}`);
}

/** Returns up to `limit + 1` card rows after `cursor`, newest first. */
export async function findNewestRows({ db }, { cursor, limit, ...filters }, snapshot) {
  const filter = {
    ...buildFeedFilter(filters, snapshot),
    afterCursor: cursor ? '(posted_at, sequence) < ($postedAt, $sequence)' : 'true',
  };
  const selectRows = (sql) => db.select(sql, { ...cursor, ...filter.bind, rowCount: limit + 1 });

  if (!filters.q && !filters.tag) {
    return selectRows(filters.mall ? buildMallMergeSql(filter) : buildPageSql(filter, 'deals'));
  }
  const recentRows = await selectRows(buildRecentScanSql(filter));
  return recentRows.length > limit ? recentRows : selectRows(buildMonthlySearchSql(filter));
}
