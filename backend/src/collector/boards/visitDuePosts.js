import { addMinutes } from 'date-fns';
import { FetchError } from '../../core/http/fetchError.js';
import { isInterruption } from '../../core/isInterruption.js';
import { enqueueJob } from '../../core/jobs.js';
import { visitPost } from './visitPost.js';
import { computeNextVisitTime } from './visitSchedule.js';

export const VISIT_POSTS_JOB = 'visit_posts';

// At the longest known crawl delay, five seconds, a run ends before the next poll starts another.
const MAX_VISITS_PER_RUN = 50;
const CLAIM_DURATION_MINUTES = 4;
const HOST_UNAVAILABLE_CODES = ['backing_off', 'host_busy'];

export function enqueueVisits(context, board, transaction) {
  const job = { name: VISIT_POSTS_JOB, payload: { board }, jobKey: `${VISIT_POSTS_JOB}:${board}` };
  return enqueueJob(context, job, transaction);
}

/** Makes a visit due for each post that has just left the lists, since it may have been deleted. */
export function scheduleUnlistedVisits({ db, clock }, { source, posts }, transaction) {
  return db.execute(
    `UPDATE tracked_posts SET is_listed = false, next_visit_at = $now
     WHERE source_id = $sourceId AND next_visit_at IS NOT NULL AND is_listed
       AND source_post_id <> ALL($postIds::text[])`,
    { now: clock.now(), sourceId: source.id, postIds: posts.map((post) => post.postId) },
    transaction,
  );
}

// The claim postpones the visit briefly, so that it is repeated if this worker dies.
async function claimDuePost({ db, clock }, board) {
  const now = clock.now();
  const [duePost] = await db.select(
    `WITH due AS (
       SELECT source_id, source_post_id, posted_at
       FROM tracked_posts JOIN deals USING (source_id, source_post_id)
       WHERE source_id = (SELECT id FROM sources WHERE board = $board) AND next_visit_at <= $now
       ORDER BY page_snapshot IS NULL DESC, posted_at DESC
       LIMIT 1 FOR UPDATE OF tracked_posts SKIP LOCKED
     )
     UPDATE tracked_posts AS post SET next_visit_at = $claimedUntil FROM due
     WHERE (post.source_id, post.source_post_id) = (due.source_id, due.source_post_id)
     RETURNING due.*`,
    { board, now, claimedUntil: addMinutes(now, CLAIM_DURATION_MINUTES) },
  );
  return duePost;
}

function scheduleNextVisit({ db, clock }, { sourceId, sourcePostId, postedAt }) {
  const nextVisitAt = computeNextVisitTime(postedAt, clock.now());
  return db.TrackedPost.update({ nextVisitAt }, { where: { sourceId, sourcePostId } });
}

/**
 * Visits a source's posts that are due, new ones first. A failed visit is not retried before the
 * next scheduled one, so a broken page costs its site no extra requests.
 */
export async function visitDuePosts(context, board, abortSignal) {
  for (let count = 0; count < MAX_VISITS_PER_RUN && !abortSignal?.aborted; count += 1) {
    const duePost = await claimDuePost(context, board);
    if (!duePost) return;

    const reference = { board, postId: duePost.sourcePostId };
    try {
      await visitPost(context, reference);
    } catch (error) {
      if (HOST_UNAVAILABLE_CODES.includes(error.code) || isInterruption(error)) return;
      const level = error instanceof FetchError ? 'warn' : 'error';
      context.logger[level]({ ...reference, err: error }, 'visit failed');
    }
    await scheduleNextVisit(context, duePost);
  }
}
