import { subDays } from 'date-fns';
import { identifyMallItem } from '../malls/links/identifyMallItem.js';
import { LIST_PRICE_ONLY_MALL_IDS } from '../malls/pages/pageParsers.js';
import { addTargets, describeTarget, RETENTION_DAYS } from './targets.js';

const LIVE_DEAL_DAYS = 3;

/** Leaves out links that name no item, and malls whose pages never give a price. */
function describeProductPages(links) {
  return links
    .map(({ url }) => identifyMallItem(url))
    .filter((item) => item?.itemKey)
    .filter(({ itemKey }) => !LIST_PRICE_ONLY_MALL_IDS.includes(itemKey.split(':')[0]))
    .map(({ canonicalUrl }) => describeTarget('page', canonicalUrl));
}

/** Adds a target for each mall item that a recent deal links to and that has none. */
export async function discoverProductPages(context, transaction) {
  const links = await context.db.select(
    `SELECT DISTINCT ON (mall_item_key) coalesce(resolved_shop_url, shop_url) AS url FROM deals
     WHERE posted_at > $since AND status <> 'deleted' AND mall_item_key IS NOT NULL
       AND NOT EXISTS (SELECT FROM observation_targets WHERE item_key = mall_item_key)
     ORDER BY mall_item_key, posted_at DESC`,
    { since: subDays(context.clock.now(), RETENTION_DAYS) },
    transaction,
  );
  await addTargets(context, describeProductPages(links), transaction);
}

function findPriorityLinks({ db, clock }, transaction) {
  return db.select(
    `WITH live_deals AS (
       SELECT product_id, mall_item_key, coalesce(resolved_shop_url, shop_url) AS url FROM deals
       WHERE posted_at > $liveSince AND status = 'active'
     )
     SELECT url FROM live_deals WHERE mall_item_key IS NOT NULL
     UNION
     SELECT url FROM seller_offers
     WHERE checked_at > $retainedSince AND product_id IN (
       SELECT product_id FROM price_watches UNION SELECT product_id FROM live_deals
     )`,
    {
      liveSince: subDays(clock.now(), LIVE_DEAL_DAYS),
      retainedSince: subDays(clock.now(), RETENTION_DAYS),
    },
    transaction,
  );
}

/**
 * Gives priority to the pages that live deals link to, and to every seller's page of a product
 * that has a live deal or a watch. A page that gains priority is due at once.
 */
export async function prioritizeProductPages(context, transaction) {
  const targets = describeProductPages(await findPriorityLinks(context, transaction));
  await addTargets(context, targets, transaction);
  await context.db.execute(
    `WITH priority_urls AS (SELECT unnest($urls::text[]) AS url), demoted AS (
       UPDATE observation_targets AS target SET is_priority = false
       WHERE kind = 'page' AND is_priority
         AND NOT EXISTS (SELECT FROM priority_urls WHERE url = target.url)
     )
     UPDATE observation_targets SET is_priority = true, due_at = least(due_at, $now)
     WHERE NOT is_priority AND url IN (SELECT url FROM priority_urls)`,
    { urls: targets.map((target) => target.url), now: context.clock.now() },
    transaction,
  );
}
