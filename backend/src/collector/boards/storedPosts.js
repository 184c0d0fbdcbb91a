/**
 * Returns a Map from post id to what is stored about that post, for those of `postIds` that are
 * deals. The snapshots are null for a deal that no poll has seen.
 */
export async function findStoredPosts({ db }, { board, postIds }, transaction) {
  const rows = await db.select(
    `SELECT source_id, source_post_id, fetched_at, url, shop_url, resolved_shop_url,
       list_snapshot, page_snapshot, is_listed
     FROM deals
     LEFT JOIN tracked_posts USING (source_id, source_post_id)
     WHERE source_id = (SELECT id FROM sources WHERE board = $board)
       AND source_post_id = ANY($postIds::text[])`,
    { board, postIds },
    transaction,
  );
  return new Map(rows.map((row) => [row.sourcePostId, row]));
}

export async function findStoredPost(context, { board, postId }, transaction) {
  const storedPosts = await findStoredPosts(context, { board, postIds: [postId] }, transaction);
  return storedPosts.get(postId);
}
