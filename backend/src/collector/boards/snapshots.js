import { isUndefined, omit, omitBy, pick } from 'es-toolkit';
import { isCompletionOf } from '../../boards/fields/titles.js';

// A list row and the post's own page word the same facts differently ("￦9,900" and
// "￦ 9,900 (KRW)"), and either can lag behind the other. If both simply overwrote the deal, it
// would alternate between them. So each is compared with its own previous snapshot, and passes on
// only the fields that changed.

const WORDED_FIELDS = ['title', 'boardPrice', 'boardMall', 'boardShipping', 'imageUrl'];
const SNAPSHOT_FIELDS = [...WORDED_FIELDS, 'upvotes', 'downvotes', 'sourceComments', 'status'];
const STATUS_PRECEDENCE = ['deleted', 'ended', 'active'];

function updateSnapshot(snapshot, post) {
  return { ...snapshot, ...omitBy(pick(post, SNAPSHOT_FIELDS), isUndefined) };
}

function omitUnchanged(post, snapshot) {
  return omitBy(post, (value, field) => value === snapshot?.[field]);
}

// Most post pages cannot show that a deal has ended, so "active" from one side overrules nothing.
function combineStatuses(...statuses) {
  return STATUS_PRECEDENCE.find((status) => statuses.includes(status));
}

/** Returns the `changes` to ingest for a list row, and the new `listSnapshot`. */
export function reconcileListRow(post, { listSnapshot, pageSnapshot } = {}) {
  const changes = omitUnchanged(post, listSnapshot);
  return {
    listSnapshot: updateSnapshot(listSnapshot, post),
    changes: {
      ...changes,
      isTitleTruncated: 'title' in changes && post.isTitleTruncated,
      status: combineStatuses(post.status, pageSnapshot?.status),
    },
  };
}

/** Returns the `changes` to ingest for a post's own page, and the new `pageSnapshot`. */
export function reconcilePostPage(post, { listSnapshot, pageSnapshot }) {
  const completesTitle = post.title && isCompletionOf(post.title, listSnapshot.title ?? '');
  const isRewordingOfList = (field) =>
    field in listSnapshot && !pageSnapshot?.[field] && !(field === 'title' && completesTitle);
  return {
    pageSnapshot: updateSnapshot(pageSnapshot, post),
    changes: {
      ...omit(omitUnchanged(post, pageSnapshot), WORDED_FIELDS.filter(isRewordingOfList)),
      status: combineStatuses(post.status, listSnapshot.status),
    },
  };
}
