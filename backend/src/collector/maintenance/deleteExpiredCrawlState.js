import { subDays } from 'date-fns';

const RETENTION_DAYS = 30;

// A post that publishes a valid discount code is still visited daily, which needs its snapshots.
function deleteOldSnapshots({ db, clock }) {
  return db.execute(
    `DELETE FROM tracked_posts AS post USING deals
     WHERE (deals.source_id, deals.source_post_id) = (post.source_id, post.source_post_id)
       AND next_visit_at IS NULL AND posted_at < $cutoff
       AND NOT EXISTS (SELECT FROM discount_codes WHERE deal_id = deals.id AND valid)`,
    { cutoff: subDays(clock.now(), RETENTION_DAYS) },
  );
}

// `available_at` follows the host's last request, on the database's clock.
function deleteIdleHosts({ db }) {
  return db.execute(
    `WITH deleted AS (
       DELETE FROM hosts WHERE available_at < now() - make_interval(days => $days) RETURNING name
     )
     DELETE FROM cached_pages WHERE substring(url FROM '//([^/:?]+)') IN (SELECT name FROM deleted)`,
    { days: RETENTION_DAYS },
  );
}

/** Deletes what was kept only to request a post or a host again. Deals stay. */
export async function deleteExpiredCrawlState(context) {
  await deleteOldSnapshots(context);
  await deleteIdleHosts(context);
}
