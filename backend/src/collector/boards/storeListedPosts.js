import { isEqual, partition, pick } from 'es-toolkit';
import { updateRows, upsertRows } from '../../core/bulkWrites.js';
import { lockCatalog } from '../../core/locks.js';
import { ingestPosts } from '../ingestPosts.js';
import { reconcileListRow } from './snapshots.js';
import { findStoredPosts } from './storedPosts.js';
import { computeFirstVisitTime } from './visitSchedule.js';

/** A blinded row shows the moderators' notice in place of the deal. */
function normalizeRow(post) {
  if (!post.isBlinded) return post;
  return { ...pick(post, ['board', 'postId', 'postedAt']), status: 'ended' };
}

async function trackPosts({ db, clock }, { source, entries }, transaction) {
  const toRow = ({ post, listSnapshot }) => ({
    sourceId: source.id,
    sourcePostId: post.postId,
    listSnapshot,
    isListed: true,
  });
  const toNewRow = (entry) => ({
    ...toRow(entry),
    nextVisitAt: computeFirstVisitTime(entry.post.postedAt, clock.now()),
  });
  const hasChanged = ({ stored, listSnapshot }) =>
    !stored.isListed || !isEqual(stored.listSnapshot, listSnapshot);

  const [tracked, untracked] = partition(entries, ({ stored }) => Boolean(stored?.listSnapshot));
  await upsertRows(db.TrackedPost, untracked.map(toNewRow), transaction);
  await updateRows(db.TrackedPost, tracked.filter(hasChanged).map(toRow), transaction);
}

/** Ingests the rows of a source's lists, and schedules the first visit of each new post. */
export async function storeListedPosts(context, { source, posts }, transaction) {
  if (posts.length === 0) return;
  // The lock also keeps a visit from changing the snapshots between this read and the write.
  await lockCatalog(context, transaction);
  const postIds = posts.map((post) => post.postId);
  const storedPosts = await findStoredPosts(context, { board: source.board, postIds }, transaction);

  const entries = posts
    .filter((post) => !post.isBlinded || storedPosts.has(post.postId))
    .map((row) => {
      const post = normalizeRow(row);
      const stored = storedPosts.get(post.postId);
      return { post, stored, ...reconcileListRow(post, stored) };
    });

  // Without the second test, one section that never loads would keep the others silent for ever.
  const isFirstPoll =
    !source.lastSucceededAt && !entries.some(({ stored }) => stored?.listSnapshot);
  const changes = entries.map((entry) => entry.changes);
  await ingestPosts(context, { posts: changes, isSilent: isFirstPoll }, transaction);
  await trackPosts(context, { source, entries }, transaction);
}
