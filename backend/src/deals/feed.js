import { MAX_NEW_DEAL_COUNT } from '@salgak/common/deals';
import { subHours } from 'date-fns';
import { buildPage } from '../core/pagination.js';
import { DEAL_CARD_COLUMNS } from './dealCards.js';
import { buildFeedFilter } from './feedFilter.js';
import { findNewestRows } from './newestRows.js';

const POPULAR_WINDOW_HOURS = 24;
const POPULARITY = '(2 * (upvotes - coalesce(downvotes, 0)) + source_comments)';

async function getLatestSequence({ db }) {
  const [{ sequence }] = await db.select(
    'SELECT coalesce(max(sequence), 0) AS sequence FROM deals',
  );
  return sequence;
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
  const latestSequence = await getLatestSequence(context);
  const { condition, ginCondition, bind } = buildFeedFilter(filters, latestSequence);
  // Without the subquery, the planner scans a whole category to save a few cross-post checks.
  const rows = await context.db.select(
    `SELECT id
     FROM (SELECT * FROM deals WHERE sequence > $seenSequence AND ${ginCondition} OFFSET 0) AS deal
     WHERE ${condition} LIMIT $maxCount`,
    { ...bind, seenSequence: snapshot, maxCount: MAX_NEW_DEAL_COUNT },
  );
  return rows.length;
}
