import { subDays } from 'date-fns';
import { chunk } from 'es-toolkit';
import { FEED_ID_PREFIX } from '../malls/feeds/parseFeed.js';
import { identifyMallItem } from '../malls/links/identifyMallItem.js';
import { LIST_PRICE_ONLY_MALL_IDS } from '../malls/pages/pageParsers.js';
import { addTargets, describeTarget, RETENTION_DAYS } from './targets.js';

const LIVE_DEAL_DAYS = 3;
const LINK_BATCH_SIZE = 1000;

/** LIKE patterns for the keys of items whose page cannot give a price. */
const UNOBSERVABLE_KEY_PATTERNS = [
  ...LIST_PRICE_ONLY_MALL_IDS.map((mallId) => `${mallId}:%`),
  `%:${FEED_ID_PREFIX}%`,
];

/** The items that live deals link to, and every seller's item of a live or watched product. */
const PRIORITY_ITEMS_SQL = `
  WITH live_deals AS (
    SELECT product_id, mall_item_key AS item_key, coalesce(resolved_shop_url, shop_url) AS url
    FROM deals WHERE posted_at > $liveSince AND status = 'active'
  )
  SELECT item_key, url FROM live_deals WHERE item_key IS NOT NULL
  UNION ALL
  SELECT item_key, url FROM seller_offers
  WHERE checked_at > $retainedSince AND product_id IN (
    SELECT product_id FROM price_watches UNION SELECT product_id FROM live_deals
  )`;

function bindPeriods(clock) {
  const now = clock.now();
  return { liveSince: subDays(now, LIVE_DEAL_DAYS), retainedSince: subDays(now, RETENTION_DAYS) };
}

/** Adds a page target for each item that has none, and has priority or a recent deal. */
export async function discoverProductPages(context, transaction) {
  const links = await context.db.select(
    `WITH links AS (
       (${PRIORITY_ITEMS_SQL})
       UNION ALL
       SELECT mall_item_key, coalesce(resolved_shop_url, shop_url) FROM deals
       WHERE posted_at > $retainedSince AND status <> 'deleted' AND mall_item_key IS NOT NULL
     )
     SELECT url FROM links
     WHERE item_key NOT LIKE ALL($patterns::text[])
       AND NOT EXISTS (SELECT FROM observation_targets WHERE item_key = links.item_key)
     UNION
     -- A new deal may link to another option of an item that has a target already.
     SELECT coalesce(resolved_shop_url, shop_url) FROM deals
     WHERE posted_at > $liveSince AND status = 'active'
       AND mall_item_key NOT LIKE ALL($patterns::text[])`,
    { ...bindPeriods(context.clock), patterns: UNOBSERVABLE_KEY_PATTERNS },
    transaction,
  );
  for (const batch of chunk(links, LINK_BATCH_SIZE)) {
    const targets = batch
      .map(({ url }) => identifyMallItem(url))
      .filter((item) => item?.itemKey)
      .map(({ canonicalUrl }) => describeTarget('page', canonicalUrl));
    await addTargets(context, targets, transaction);
  }
}

/** Updates which pages have priority. A page that gains it is due at once. */
export async function prioritizeProductPages({ db, clock }, transaction) {
  // A join would be planned on statistics from before discovery, and can then be quadratic.
  const items = await db.select(
    `SELECT DISTINCT item_key FROM (${PRIORITY_ITEMS_SQL}) AS items`,
    bindPeriods(clock),
    transaction,
  );
  await db.execute(
    `UPDATE observation_targets SET is_priority = NOT is_priority,
       due_at = CASE WHEN is_priority THEN due_at ELSE least(due_at, $now) END
     WHERE kind = 'page' AND is_priority <> (item_key = ANY($itemKeys::text[]))`,
    { itemKeys: items.map((item) => item.itemKey), now: clock.now() },
    transaction,
  );
}
