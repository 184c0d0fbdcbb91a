import { MAX_NEW_DEAL_COUNT } from '@salgak/common/deals';
import { subHours } from 'date-fns';
import { buildPage } from '../core/pagination.js';
import { DEAL_CARD_COLUMNS } from './dealCards.js';
import { buildFeedFilter } from './feedFilter.js';

const RECENT_SCAN_ROW_COUNT = 2000;
const POPULAR_WINDOW_HOURS = 24;
const POPULARITY = '(2 * (upvotes - coalesce(downvotes, 0)) + source_comments)';
const NEWEST_FIRST = 'ORDER BY posted_at DESC, sequence DESC';

async function getLatestSequence({ db }) {
  const [{ sequence }] = await db.select(
    'SELECT coalesce(max(sequence), 0) AS sequence FROM deals',
  );
  return sequence;
}

async function findNewestRows({ db }, { cursor, limit, ...filters }, snapshot) {
  const { condition, textCondition, bind } = buildFeedFilter(filters, snapshot);
  const afterCursor = cursor ? '(posted_at, sequence) < ($postedAt, $sequence)' : 'true';
  const selectFrom = (relation) =>
    db.select(
      `SELECT ${DEAL_CARD_COLUMNS} FROM ${relation} AS deal
       WHERE ${afterCursor} AND ${condition} ${NEWEST_FIRST} LIMIT $rowCount`,
      { ...cursor, ...bind, rowCount: limit + 1 },
    );

  if (!textCondition) return selectFrom('deals');

  // The planner cannot tell common words from rare ones. A common word fills the page from the
  // newest rows; any other goes through the GIN index, which OFFSET 0 keeps the planner to.
  const recentRows = await selectFrom(
    `(SELECT * FROM deals WHERE ${afterCursor} ${NEWEST_FIRST} LIMIT ${RECENT_SCAN_ROW_COUNT})`,
  );
  if (recentRows.length > limit) return recentRows;
  return selectFrom(`(SELECT * FROM deals WHERE ${textCondition} OFFSET 0)`);
}

function findPopularRows({ db, clock }, { cursor, limit, ...filters }, snapshot) {
  const postedAfter = subHours(clock.now(), POPULAR_WINDOW_HOURS);
  const { condition, bind } = buildFeedFilter({ ...filters, postedAfter }, snapshot);
  const afterCursor = cursor ? `(${POPULARITY}, sequence) < ($popularity, $sequence)` : 'true';
  return db.select(
    `SELECT ${DEAL_CARD_COLUMNS}, ${POPULARITY} AS popularity FROM deals AS deal
     WHERE ${afterCursor} AND ${condition}
     ORDER BY popularity DESC, sequence DESC LIMIT $rowCount`,
    { ...cursor, ...bind, rowCount: limit + 1 },
  );
}

/**
 * Returns one page of the feed. All pages of one listing share a `snapshot`, the latest sequence
 * number at its first page, so deals that arrive meanwhile neither repeat nor displace a card.
 */
export async function findFeedPage(context, query) {
  const snapshot = query.cursor?.snapshot ?? query.snapshot ?? (await getLatestSequence(context));
  const findRows = query.sort === 'popular' ? findPopularRows : findNewestRows;
  const rows = await findRows(context, query, snapshot);
  const page = buildPage(rows, query.limit, ({ sequence, postedAt, popularity }) => ({
    snapshot,
    sequence,
    postedAt,
    popularity,
  }));
  return { ...page, snapshot };
}

/** Counts the cards that a refresh would add to a listing taken at `snapshot`. */
export async function countNewDeals(context, { snapshot, ...filters }) {
  const { condition, bind } = buildFeedFilter(filters, await getLatestSequence(context));
  const rows = await context.db.select(
    `SELECT id FROM deals AS deal WHERE sequence > $seenSequence AND ${condition} LIMIT $maxCount`,
    { ...bind, seenSequence: snapshot, maxCount: MAX_NEW_DEAL_COUNT },
  );
  return rows.length;
}
