import { rescheduleDigest } from './digests.js';
import { withUserLock } from './lockUsers.js';

/** Changes the user's quiet hours or push switch, and returns the updated user. */
export function updateAlertPreferences(context, userId, changes) {
  return withUserLock(context, userId, async (transaction) => {
    const user = await context.db.User.findByPk(userId, { transaction });
    await user.update(changes, { transaction });
    await rescheduleDigest(context, user, transaction);
    return user;
  });
}
