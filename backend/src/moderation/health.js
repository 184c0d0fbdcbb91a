import { findMallHealth } from '../observations/mallHealth.js';

const MALL_HISTORY_DAYS = 7;
const MAX_LISTED_HOSTS = 100;

function findSourceHealth({ db }) {
  return db.select(
    `SELECT id, name, active, last_polled_at, last_succeeded_at, consecutive_failures, last_error
     FROM sources ORDER BY id`,
  );
}

function findBackedOffHosts({ db, clock }) {
  return db.select(
    `SELECT name, consecutive_failures, backoff_until FROM hosts WHERE backoff_until > $now
     ORDER BY consecutive_failures DESC, name LIMIT $limit`,
    { now: clock.now(), limit: MAX_LISTED_HOSTS },
  );
}

function findCodePageHealth({ db }) {
  return db.select(
    'SELECT url, attempted_at, succeeded_at, last_error FROM code_page_checks ORDER BY url',
  );
}

/** Describes how collection from each outside site is going. */
export async function findCollectorHealth(context) {
  const mallHealth = await findMallHealth(context, { dayCount: MALL_HISTORY_DAYS });
  return {
    sources: await findSourceHealth(context),
    malls: mallHealth.items,
    mallTargets: mallHealth.targets,
    codePages: await findCodePageHealth(context),
    backedOffHosts: await findBackedOffHosts(context),
  };
}
