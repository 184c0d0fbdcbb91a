import { fetchListedPosts } from './fetchListedPosts.js';
import { storeListedPosts } from './storeListedPosts.js';
import { findStoredPosts } from './storedPosts.js';
import { enqueueVisits, scheduleUnlistedVisits } from './visitDuePosts.js';

function recordSuccess({ db, clock }, source, transaction) {
  const now = clock.now();
  return db.Source.update(
    { lastPolledAt: now, lastSucceededAt: now, lastError: null, consecutiveFailures: 0 },
    { where: { id: source.id }, transaction },
  );
}

function recordFailure({ db, clock, logger }, source, error) {
  logger.warn({ board: source.board, reason: error.message }, 'poll failed');
  return db.execute(
    `UPDATE sources
     SET last_polled_at = $now, last_error = $message, consecutive_failures = consecutive_failures + 1
     WHERE id = $id`,
    { id: source.id, now: clock.now(), message: error.message },
  );
}

/** Each further request of a poll waits for the host's pause, which an alert must not wait for. */
async function storeNewPosts(context, source, listedPosts) {
  // A first poll is stored whole, since that is how it is recognized and kept silent.
  if (!source.lastSucceededAt) return;
  const postIds = listedPosts.map((post) => post.postId);
  const storedPosts = await findStoredPosts(context, { board: source.board, postIds });
  const posts = listedPosts.filter((post) => !storedPosts.has(post.postId));
  if (posts.length === 0) return;
  await context.db.runTransaction((transaction) =>
    storeListedPosts(context, { source, posts }, transaction),
  );
}

async function collectPosts(context, source) {
  const { posts, error } = await fetchListedPosts(context, source, (completePosts) =>
    storeNewPosts(context, source, completePosts),
  );
  await context.db.runTransaction(async (transaction) => {
    await storeListedPosts(context, { source, posts }, transaction);
    if (posts.length > 0) await enqueueVisits(context, source.board, transaction);
    if (error) return;
    await scheduleUnlistedVisits(context, { source, posts }, transaction);
    await recordSuccess(context, source, transaction);
  });
  return { postCount: posts.length, error };
}

/**
 * Polls one community, stores what its lists show, and records the outcome on its source.
 *
 * @returns {Promise<{ postCount: number, error?: Error }>} `error` is why the site failed the poll.
 */
export async function pollSource(context, board) {
  const source = await context.db.Source.findOne({ where: { board }, raw: true });
  const result = await collectPosts(context, source).catch(async (error) => {
    // A defect of ours delays the source just as an outage of theirs does. A shutdown does not.
    if (error.name !== 'AbortError') await recordFailure(context, source, error);
    throw error;
  });
  if (result.error) await recordFailure(context, source, result.error);
  return result;
}
