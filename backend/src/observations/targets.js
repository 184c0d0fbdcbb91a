import { addDays } from 'date-fns';
import { uniqBy } from 'es-toolkit';
import { findMall, locateItem } from '../malls/links/identifyMallItem.js';
import { MAX_URL_LENGTH } from '../malls/mallItem.js';

/** A discovered target or a matched item is forgotten after this long without a price. */
export const RETENTION_DAYS = 90;
const MAX_LISTINGS_PER_HOST = 200;

/** An independent shop is named by its host, since a page could claim to be any mall. */
export function describeTarget(kind, address) {
  const url = new URL(address);
  const { mall, itemKey } = locateItem(url);
  return { kind, url: url.href, host: url.hostname, mallName: mall.name ?? mall.id, itemKey };
}

/** Returns the name of the target's mall. A feed on the same site gives it its configured name. */
export function resolveMallName({ MALL_FEEDS }, { kind, url, mallName }) {
  const getMallId = (address) => findMall(new URL(address)).id;
  const isSameMall = (feed) => getMallId(feed.url) === getMallId(url);
  return kind === 'feed' ? mallName : (MALL_FEEDS.find(isSameMall)?.mallName ?? mallName);
}

/** Adds the targets whose URL is new, due at once. */
export async function addTargets({ db, clock }, targets, transaction) {
  if (targets.length === 0) return;
  const now = clock.now();
  const rows = targets.filter(({ url }) => url.length <= MAX_URL_LENGTH);
  await db.execute(
    `INSERT INTO observation_targets (id, url, host, kind, mall_name, item_key, due_at, expires_at)
     SELECT gen_random_uuid(), input.*, $now, $expiresAt FROM json_to_recordset($rows)
       AS input(url text, host text, kind text, "mallName" text, "itemKey" text)
     ON CONFLICT (url) DO NOTHING`,
    { rows: JSON.stringify(rows), now, expiresAt: addDays(now, RETENTION_DAYS) },
    transaction,
  );
}

/** Adds listings that a shop's page links to, unless the shop has reached its limit. */
export async function addShopListings(context, listingUrls) {
  if (listingUrls.length === 0) return;
  const targets = listingUrls.map((url) => describeTarget('listing', url));
  const where = { kind: 'listing', host: targets[0].host };
  const listingCount = await context.db.ObservationTarget.count({ where });
  if (listingCount < MAX_LISTINGS_PER_HOST) await addTargets(context, targets);
}

function listConfiguredTargets({ MALL_LISTING_URLS, MALL_FEEDS }) {
  const listings = MALL_LISTING_URLS.map((url) => ({
    ...describeTarget('listing', url),
    isPriority: true,
  }));
  const feeds = MALL_FEEDS.map(({ url, mallName, ...feedOptions }) => ({
    ...describeTarget('feed', url),
    mallName,
    feedOptions,
    isPriority: feedOptions.isSummary,
  }));
  return uniqBy([...listings, ...feeds], (target) => target.url);
}

/** Makes the configured targets equal to the listings and feeds in the config. */
export async function syncConfiguredTargets(context, transaction) {
  const targets = listConfiguredTargets(context.config);
  await addTargets(context, targets, transaction);
  await context.db.execute(
    `WITH input AS (
       SELECT * FROM json_to_recordset($rows)
         AS input(url text, "mallName" text, "feedOptions" jsonb, "isPriority" boolean)
     ), removed AS (
       DELETE FROM observation_targets WHERE is_configured AND url NOT IN (SELECT url FROM input)
     )
     UPDATE observation_targets AS target SET is_configured = true, mall_name = "mallName",
       feed_options = "feedOptions", is_priority = "isPriority"
     FROM input WHERE target.url = input.url`,
    { rows: JSON.stringify(targets) },
    transaction,
  );
}
