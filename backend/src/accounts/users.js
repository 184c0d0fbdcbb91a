import { AuthenticationError } from '../core/errors.js';
import { generateNickname } from './nicknames.js';

/** Returns the account of a verified `email`, which is created on first use. */
export async function findOrCreateUser({ db, clock }, email) {
  const [user] = await db.User.findCreateFind({
    where: { email },
    defaults: { nickname: generateNickname(), createdAt: clock.now() },
  });
  return user;
}

/**
 * Runs `callback(transaction, user)` while holding the lock on the user's row, so that count limits
 * hold under simultaneous requests and nothing is added to an account that was just deleted.
 */
export function withUserLock({ db }, userId, callback) {
  return db.runTransaction(async (transaction) => {
    const user = await db.User.findOne({
      where: { id: userId, deletedAt: null },
      lock: transaction.LOCK.NO_KEY_UPDATE,
      transaction,
    });
    if (!user) throw new AuthenticationError();
    return callback(transaction, user);
  });
}

export function updateProfile(context, userId, profile) {
  return withUserLock(context, userId, (transaction, user) =>
    user.update(profile, { transaction }),
  );
}
