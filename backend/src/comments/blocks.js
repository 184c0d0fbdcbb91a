import { MAX_BLOCKED_USERS } from '@salgak/common/comments';
import { withUserLock } from '../accounts/users.js';
import { ConflictError, NotFoundError, ValidationError } from '../core/errors.js';

export async function blockUser(context, { userId, blockedUserId }) {
  const { db, clock } = context;
  if (blockedUserId === userId) throw new ValidationError('내 댓글은 숨길 수 없어요.');

  await withUserLock(context, userId, async (transaction) => {
    const blockedUser = await db.User.findByPk(blockedUserId, { transaction });
    if (!blockedUser || blockedUser.deletedAt) throw new NotFoundError('사용자를 찾을 수 없어요.');

    const block = { userId, blockedUserId };
    if (await db.UserBlock.findOne({ where: block, transaction })) return;
    if ((await db.UserBlock.count({ where: { userId }, transaction })) >= MAX_BLOCKED_USERS) {
      throw new ConflictError(`작성자는 ${MAX_BLOCKED_USERS}명까지 숨길 수 있어요.`, 'block_limit');
    }
    await db.UserBlock.create({ ...block, createdAt: clock.now() }, { transaction });
  });
}

export async function unblockUser({ db }, { userId, blockedUserId }) {
  await db.UserBlock.destroy({ where: { userId, blockedUserId } });
}

export function findBlocks({ db }, userId) {
  return db.select(
    `SELECT user_blocks.*, nickname FROM user_blocks JOIN users ON users.id = blocked_user_id
     WHERE user_id = $userId ORDER BY user_blocks.created_at DESC, blocked_user_id`,
    { userId },
  );
}
