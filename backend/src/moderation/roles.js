import { OperatorError } from '../core/errors.js';
import { recordAction } from './actionLog.js';

/** Sets the role of an existing account. It applies from the account's next request. */
export function setUserRole(context, { email, role }) {
  const { db } = context;
  return db.runTransaction(async (transaction) => {
    const user = await db.User.findOne({ where: { email }, transaction });
    if (!user) throw new OperatorError(`No account has email=${email}. Sign in with it first.`);

    await user.update({ role }, { transaction });
    const entry = { action: 'set_role', targetId: user.id, details: { role } };
    await recordAction(context, entry, transaction);
  });
}
