import { withUserLock } from '../accounts/users.js';
import { rescheduleDigest } from './digests.js';

/** Changes the user's quiet hours or push switch, and returns the updated user. */
export function updateAlertPreferences(context, userId, changes) {
  return withUserLock(context, userId, async (transaction, user) => {
    await user.update(changes, { transaction });
    await rescheduleDigest(context, user, transaction);
    return user;
  });
}
