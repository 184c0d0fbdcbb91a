import { createHmac, randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@salgak/common/accounts';
import { addMinutes } from 'date-fns';
import { sendCodeMail } from './codeMail.js';
import { InvalidCodeError } from './errors.js';

const MAX_CODE_ATTEMPTS = 5;

/** The hash is keyed, since anyone with a copy of the table could try all million codes. */
function hashCode(config, email, code) {
  return createHmac('sha256', config.AUTH_SECRET).update(`code:${email}:${code}`).digest('hex');
}

/** Mails a new code to `email`, replacing any earlier one. It never looks for an account. */
export async function issueCode(context, email) {
  const { db, config, clock } = context;
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

  // Sending comes first, so that a failure grants no new attempts and keeps the earlier code.
  await sendCodeMail(context, email, code);
  await db.OneTimeCode.upsert({
    email,
    codeHash: hashCode(config, email, code),
    attemptCount: 0,
    expiresAt: addMinutes(clock.now(), CODE_LIFETIME_MINUTES),
  });
}

/** Uses up the code of `email`, or throws InvalidCodeError. */
export async function consumeCode({ db, config, clock }, { email, code }) {
  // The attempt is counted before the comparison, so simultaneous guesses share the allowance.
  const [attempt] = await db.select(
    `UPDATE one_time_codes SET attempt_count = attempt_count + 1
     WHERE email = $email AND expires_at > $now AND attempt_count < $maxAttempts
     RETURNING attempt_count`,
    { email, now: clock.now(), maxAttempts: MAX_CODE_ATTEMPTS },
  );
  if (!attempt) throw new InvalidCodeError('인증번호가 만료됐어요. 새 인증번호를 받아 주세요.');

  const codeHash = hashCode(config, email, code);
  const deletedCount = await db.OneTimeCode.destroy({ where: { email, codeHash } });
  if (deletedCount === 1) return;

  throw new InvalidCodeError(
    attempt.attemptCount < MAX_CODE_ATTEMPTS
      ? '인증번호가 맞지 않아요. 가장 최근에 받은 메일을 확인해 주세요.'
      : `인증번호를 ${MAX_CODE_ATTEMPTS}번 틀렸어요. 새 인증번호를 받아 주세요.`,
  );
}
