const SAMPLE_DEAL_COUNT = 5000;

/** Lists the malls of the most recent deals, the most frequent first. */
export function findFeedMalls({ db }) {
  return db.select(
    `SELECT mall_name AS name, count(*)::integer AS deal_count
     FROM (
       SELECT mall_name FROM deals WHERE status <> 'deleted'
       ORDER BY posted_at DESC LIMIT $sampleSize
     ) AS recent
     WHERE mall_name IS NOT NULL
     GROUP BY mall_name
     ORDER BY deal_count DESC, name`,
    { sampleSize: SAMPLE_DEAL_COUNT },
  );
}
