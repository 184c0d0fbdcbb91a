import argon2 from 'argon2';
import { Op } from 'sequelize';
import { InvalidCredentialsError } from './errors.js';
import { startSession } from './sessions.js';
import { withUserLock } from './users.js';

// OWASP's recommended Argon2id parameters. `memoryCost` is in KiB.
const ARGON2_OPTIONS = { type: argon2.argon2id, memoryCost: 19_456, timeCost: 2, parallelism: 1 };

export function hashPassword(password) {
  return argon2.hash(password, ARGON2_OPTIONS);
}

async function verifyPassword(passwordHash, password) {
  if (passwordHash) return argon2.verify(passwordHash, password);
  // Hashing costs as much as verifying, so timing does not reveal which addresses have accounts.
  await hashPassword(password);
  return false;
}

/** Returns `{ user, tokens }`, or throws InvalidCredentialsError. */
export async function signInWithPassword(context, { email, password }) {
  const { db } = context;
  const candidate = await db.User.findOne({ where: { email }, raw: true });
  const isCorrect = await verifyPassword(candidate?.passwordHash, password);
  if (!isCorrect) throw new InvalidCredentialsError();

  return withUserLock(context, candidate.id, async (transaction, user) => {
    // A password change during the slow verification must also lock this request out.
    if (user.passwordHash !== candidate.passwordHash) throw new InvalidCredentialsError();
    return { user, tokens: await startSession(context, user, transaction) };
  });
}

/** Sets the password and ends every session of the user except `keptSessionId`. */
export async function setPassword(context, { userId, password, keptSessionId = null }) {
  const { db } = context;
  const passwordHash = await hashPassword(password);

  return withUserLock(context, userId, async (transaction, user) => {
    await db.Session.destroy({ where: { userId, id: { [Op.ne]: keptSessionId } }, transaction });
    return user.update({ passwordHash }, { transaction });
  });
}
