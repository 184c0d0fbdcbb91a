import { COMMENT_PAGE_SIZE, commentSchema } from '@salgak/common/comments';
import { Router } from 'express';
import { allowGuest, requireUser } from '../accounts/authentication.js';
import { createSequencePageSchema } from '../core/sequencePages.js';
import { parseId, parseInput } from '../core/validation.js';
import { blockUser, findBlocks, unblockUser } from './blocks.js';
import { findCommentPage } from './findComments.js';
import { serializeBlock, serializeComment, serializeOwnComment } from './serializer.js';
import { deleteComment, editComment, postComment } from './writeComments.js';

const pageSchema = createSequencePageSchema(COMMENT_PAGE_SIZE);

export function createCommentRouter(context) {
  const router = Router();
  const authenticate = requireUser(context);

  router.get('/deals/:id/comments', allowGuest(context), async (request, response) => {
    const viewerId = request.user?.id ?? null;
    const dealId = parseId(request.params.id);
    const query = parseInput(pageSchema, request.query);
    const page = await findCommentPage(context, { dealId, viewerId, ...query });
    response.json({ ...page, items: page.items.map((row) => serializeComment(row, viewerId)) });
  });

  router.post('/deals/:id/comments', authenticate, async (request, response) => {
    const dealId = parseId(request.params.id);
    const { body } = parseInput(commentSchema, request.body);
    const comment = await postComment(context, { dealId, userId: request.user.id, body });
    response.status(201).json(serializeOwnComment(comment, request.user));
  });

  router.patch('/comments/:id', authenticate, async (request, response) => {
    const commentId = parseId(request.params.id);
    const { body } = parseInput(commentSchema, request.body);
    const comment = await editComment(context, { commentId, userId: request.user.id, body });
    response.json(serializeOwnComment(comment, request.user));
  });

  router.delete('/comments/:id', authenticate, async (request, response) => {
    const commentId = parseId(request.params.id);
    const comment = await deleteComment(context, { commentId, userId: request.user.id });
    response.json(serializeOwnComment(comment, request.user));
  });

  router.get('/blocks', authenticate, async (request, response) => {
    const blocks = await findBlocks(context, request.user.id);
    response.json({ items: blocks.map(serializeBlock) });
  });

  router.put('/blocks/:userId', authenticate, async (request, response) => {
    const blockedUserId = parseId(request.params.userId);
    await blockUser(context, { userId: request.user.id, blockedUserId });
    response.status(204).end();
  });

  router.delete('/blocks/:userId', authenticate, async (request, response) => {
    const blockedUserId = parseId(request.params.userId);
    await unblockUser(context, { userId: request.user.id, blockedUserId });
    response.status(204).end();
  });

  return router;
}
