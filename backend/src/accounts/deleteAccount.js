import { eraseUserComments } from '../comments/writeComments.js';
import { eraseReportedBodies } from '../moderation/reports.js';
import { withUserLock } from './users.js';

const DELETED_NICKNAME = '탈퇴한 사용자';

/** Removes everything about a user but the id and the dates on which the account existed. */
export function deleteAccount(context, userId) {
  const { db, clock } = context;

  return withUserLock(context, userId, async (transaction, user) => {
    await eraseUserComments(context, userId, transaction);
    await eraseReportedBodies(context, userId, transaction);
    await db.OneTimeCode.destroy({ where: { email: user.email }, transaction });

    // Deleting the row, instead of blanking it, cascades to every table that references users.
    await user.destroy({ transaction });
    const tombstone = {
      id: userId,
      nickname: DELETED_NICKNAME,
      pushEnabled: false,
      createdAt: user.createdAt,
      deletedAt: clock.now(),
    };
    await db.User.create(tombstone, { transaction });
  });
}
