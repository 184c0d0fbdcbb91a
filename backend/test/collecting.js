import { pollSource } from '../src/collector/boards/pollSource.js';
import { visitDuePosts } from '../src/collector/boards/visitDuePosts.js';

/** Completes a source's silent first poll, so that the next one is an ordinary poll. */
export async function completeFirstPoll(context, simulator, board) {
  simulator.boards.fillEmptySections(board);
  await pollSource(context, board);
  context.clock.advance({ minutes: 5 });
  simulator.requests.length = 0;
}

export async function pollAndVisit(context, board) {
  await pollSource(context, board);
  await visitDuePosts(context, board);
}

/** Returns the deal that was collected from a simulated post, or null. */
export function findDealOfPost({ db }, post) {
  return db.Deal.findOne({ where: { sourcePostId: post.postId }, raw: true });
}

export function addPosts(simulator, count, fields) {
  return Array.from({ length: count }, (value, index) =>
    simulator.boards.addPost({ title: `포인트 적립 이벤트 ${index + 1}탄`, ...fields }),
  );
}
