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
 * Locks and returns the user's row. This serializes the user's writes, so that count limits hold
 * under simultaneous requests and nothing is added to an account that was just deleted.
 */
export async function lockUser({ db }, userId, transaction) {
  const user = await db.User.findOne({
    where: { id: userId, deletedAt: null },
    lock: transaction.LOCK.NO_KEY_UPDATE,
    transaction,
  });
  if (!user) throw new AuthenticationError();
  return user;
}

export function updateProfile(context, userId, profile) {
  return context.db.runTransaction(async (transaction) => {
    const user = await lockUser(context, userId, transaction);
    return user.update(profile, { transaction });
  });
}
