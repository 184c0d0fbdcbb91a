import { getUnixTime, subWeeks } from 'date-fns';
import { orderBy } from 'es-toolkit';
import { SITES } from './sites.js';

const POST_DEFAULTS = {
  status: 'active',
  boardCategory: '기타',
  upvotes: 0,
  downvotes: 0,
  body: '가격이 괜찮아서 공유합니다.',
  comments: [],
};

/**
 * Holds the posts of the simulated boards. A post has `board`, `title` and, optionally, the keys of
 * `POST_DEFAULTS` and `postId`, `section`, `postedAt`, `shopUrl`, `imageUrl`, `boardPrice`,
 * `boardMall`, `boardShipping`, `discountCode`, `isPinned` and `isLocked` (어미새).
 */
export function createPostStore({ clock }) {
  const posts = new Map();
  let lastPostId = 0;

  const getKey = ({ board, postId }) => `${board}/${postId}`;

  // Ids follow the clock, so that a restarted simulator does not reuse those already collected.
  function generatePostId() {
    lastPostId = Math.max(lastPostId + 1, getUnixTime(clock.now()) * 100);
    return String(lastPostId);
  }

  function addPost(fields) {
    const post = {
      ...POST_DEFAULTS,
      postId: generatePostId(),
      section: SITES[fields.board].sections[0],
      postedAt: clock.now(),
      ...fields,
    };
    posts.set(getKey(post), post);
    return post;
  }

  function findPost(reference) {
    return posts.get(getKey(reference));
  }

  function editPost(reference, changes) {
    const post = findPost(reference);
    if (!post) throw new Error(`The simulator has no post ${getKey(reference)}`);
    return Object.assign(post, changes);
  }

  /** Returns the posts that are not deleted, in list order. Both filters are optional. */
  function listPosts(board, section) {
    const matches = [...posts.values()].filter(
      (post) =>
        post.status !== 'deleted' &&
        post.board === (board ?? post.board) &&
        post.section === (section ?? post.section),
    );
    return orderBy(matches.reverse(), [(post) => Boolean(post.isPinned), 'postedAt'], ['desc']);
  }

  /** Adds an old, ended post to each empty section, since a list without rows fails a poll. */
  function fillEmptySections(board) {
    const postedAt = subWeeks(clock.now(), 1);
    return SITES[board].sections
      .filter((section) => listPosts(board, section).length === 0)
      .map((section) =>
        addPost({ board, section, postedAt, title: '출석체크 포인트 이벤트', status: 'ended' }),
      );
  }

  return {
    addPost,
    findPost,
    editPost,
    listPosts,
    fillEmptySections,
    endPost: (reference) => editPost(reference, { status: 'ended' }),
    deletePost: (reference) => editPost(reference, { status: 'deleted' }),
    clearPosts: () => posts.clear(),
  };
}
