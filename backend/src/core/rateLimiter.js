import { createHmac } from 'node:crypto';
import { formatDistanceStrict } from 'date-fns';
import { millisecondsInSecond } from 'date-fns/constants';
import { ko } from 'date-fns/locale/ko';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { RateLimitError } from './errors.js';

const IPV6_NETWORK_PART_COUNT = 4;

function describeWait(waitSeconds) {
  const options = { locale: ko, roundingMethod: 'ceil' };
  const wait = formatDistanceStrict(waitSeconds * millisecondsInSecond, 0, options);
  return `요청이 너무 많아요. ${wait} 뒤에 다시 시도해 주세요.`;
}

// Given Sequelize itself, the limiter queries a raw connection and returns it to the pool even
// after a timeout has left it unusable.
function createStoreClient(db) {
  async function query({ text, values }) {
    const rows = await db.select(text, values);
    return { rows, rowCount: rows.length };
  }
  return { query };
}

/**
 * Allows `limit` calls of `consume(key)` per `windowSeconds`, across all API processes, and then
 * throws a RateLimitError. Windows follow the system clock, not `context.clock`. Each call takes
 * a pooled connection, so none may be made inside a transaction.
 */
export function createRateLimiter({ db, config }, { name, limit, windowSeconds, message }) {
  const limiter = new RateLimiterPostgres({
    storeClient: createStoreClient(db),
    storeType: 'pool',
    tableName: db.RateLimit.tableName,
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: limit,
    duration: windowSeconds,
  });

  // Keys are e-mail and IP addresses, which the table must not reveal.
  const hashKey = (key) =>
    createHmac('sha256', config.AUTH_SECRET).update(`${name}:${key}`).digest('base64url');

  async function consume(key) {
    try {
      await limiter.consume(hashKey(key));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      const waitSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / millisecondsInSecond));
      throw new RateLimitError(message ?? describeWait(waitSeconds), waitSeconds);
    }
  }

  return {
    consume,
    refund: (key) => limiter.reward(hashKey(key)),
    reset: (key) => limiter.delete(hashKey(key)),
  };
}

/** Identifies a request's client by its IP address. One IPv6 subscriber holds a whole /64. */
export function getClientKey({ ip }) {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv6'
    ? address.parts.slice(0, IPV6_NETWORK_PART_COUNT).join(':')
    : address.toString();
}

export async function deleteExpiredRateLimits({ db }) {
  await db.execute('DELETE FROM rate_limits WHERE expire <= $nowMs', { nowMs: Date.now() });
}
