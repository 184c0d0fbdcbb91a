import { CODE_RESEND_SECONDS } from '@salgak/common/accounts';
import { secondsInDay, secondsInHour } from 'date-fns/constants';
import { createRateLimiter, getClientKey } from '../core/rateLimiter.js';

// Shortest window first, so that a refused request does not count toward the longer windows.
const CODE_REQUEST_LIMITS = [
  { name: 'code_resend', limit: 1, windowSeconds: CODE_RESEND_SECONDS },
  { name: 'code_hourly', limit: 5, windowSeconds: secondsInHour },
  { name: 'code_daily', limit: 15, windowSeconds: secondsInDay },
];

const PASSWORD_ATTEMPT_LIMIT = {
  name: 'password',
  limit: 10,
  windowSeconds: secondsInHour,
  message: '비밀번호를 여러 번 틀렸어요. 인증번호로 로그인해 주세요.',
};

function createClientLimit(context, name, limit) {
  const limiter = createRateLimiter(context, { name, limit, windowSeconds: secondsInHour });
  return async (request, response, next) => {
    await limiter.consume(getClientKey(request));
    next();
  };
}

/** Creates the middleware that limits requests per client IP address. */
export function createClientLimits(context) {
  const codeRequestLimit = context.config.CODE_REQUESTS_PER_CLIENT_PER_HOUR;
  const signInLimit = context.config.SIGN_IN_ATTEMPTS_PER_CLIENT_PER_HOUR;
  return {
    limitCodeRequests: createClientLimit(context, 'client_code', codeRequestLimit),
    limitSignInAttempts: createClientLimit(context, 'client_sign_in', signInLimit),
  };
}

/** Creates the limits per e-mail address. They apply whether or not it has an account. */
export function createAddressLimits(context) {
  const codeLimiters = CODE_REQUEST_LIMITS.map((options) => createRateLimiter(context, options));
  const passwordLimiter = createRateLimiter(context, PASSWORD_ATTEMPT_LIMIT);

  return {
    async consumeCodeRequest(email) {
      for (const limiter of codeLimiters) await limiter.consume(email);
    },
    async refundCodeRequest(email) {
      for (const limiter of codeLimiters) await limiter.refund(email);
    },
    consumePasswordAttempt: passwordLimiter.consume,
    async resetAll(email) {
      for (const limiter of [...codeLimiters, passwordLimiter]) await limiter.reset(email);
    },
  };
}
