import { addKoreanDays, toKoreanDay } from '@salgak/common/koreanTime';
import { camelCase } from 'es-toolkit';

/** The first five count items or feed rows, and the last three count requests. */
export const OUTCOMES = [
  'ok',
  'sold-out',
  'no-price',
  'unmatched',
  'invalid-row',
  'blocked',
  'disallowed',
  'failed',
];

/** Adds `counts`, which is keyed by outcome, to the mall's totals for today. */
export async function recordOutcomes({ db, clock }, { mallName, counts }, transaction) {
  await db.execute(
    `INSERT INTO mall_outcomes (day, mall_name, outcome, count)
     SELECT $day, $mallName, key, value::integer FROM json_each_text($counts)
     WHERE value::integer > 0 ORDER BY key
     ON CONFLICT (day, mall_name, outcome)
     DO UPDATE SET count = mall_outcomes.count + excluded.count`,
    { day: toKoreanDay(clock.now()), mallName, counts: JSON.stringify(counts) },
    transaction,
  );
}

async function findDailyOutcomes({ db, clock }, dayCount) {
  const rows = await db.select(
    `SELECT day, mall_name, json_object_agg(outcome, count) AS counts FROM mall_outcomes
     WHERE day > $since GROUP BY day, mall_name ORDER BY day DESC, mall_name`,
    { since: addKoreanDays(toKoreanDay(clock.now()), -dayCount) },
  );
  return rows.map(({ counts, ...row }) => ({
    ...row,
    ...Object.fromEntries(OUTCOMES.map((outcome) => [camelCase(outcome), counts[outcome] ?? 0])),
  }));
}

/** Names the host and not the URL, since the URL of a feed may hold an access token. */
function findConfiguredTargets({ db }) {
  return db.ObservationTarget.findAll({
    attributes: ['mallName', 'kind', 'host', 'lastCheckedAt', 'lastOutcome', 'lastError', 'dueAt'],
    where: { isConfigured: true },
    order: ['mallName', 'kind', 'url'],
    raw: true,
  });
}

/**
 * Returns `items`, the outcome counts per day and mall for the last `dayCount` Korean days with
 * the newest first, and `targets`, the state of each configured listing and feed.
 */
export async function findMallHealth(context, { dayCount }) {
  return {
    items: await findDailyOutcomes(context, dayCount),
    targets: await findConfiguredTargets(context),
  };
}
