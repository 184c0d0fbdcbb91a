import { addMilliseconds } from 'date-fns';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { FetchError } from './fetchError.js';

const HOST_FAILURE_CODES = ['blocked', 'server_error', 'network', 'timeout'];
// One broken or members-only page says nothing about the rest of its host.
const TOLERATED_FAILURE_COUNT = 2;
const INITIAL_BACKOFF_MS = 2 * millisecondsInMinute;
const MAX_BACKOFF_MS = 30 * millisecondsInMinute;
const MAX_RETRY_AFTER_MS = millisecondsInDay;

function computeExponentialDelayMs(step) {
  return step < 1 ? 0 : Math.min(INITIAL_BACKOFF_MS * 2 ** (step - 1), MAX_BACKOFF_MS);
}

export function computeBackoffMs(failureCount, retryAfterMs) {
  if (retryAfterMs === undefined) {
    return computeExponentialDelayMs(failureCount - TOLERATED_FAILURE_COUNT);
  }
  const requestedMs = Math.min(retryAfterMs, MAX_RETRY_AFTER_MS);
  return Math.max(requestedMs, computeExponentialDelayMs(failureCount));
}

function recordFailure({ clock }, host, error) {
  const consecutiveFailures = host.consecutiveFailures + 1;
  const backoffMs = computeBackoffMs(consecutiveFailures, error.retryAfterMs);
  return host.update({
    consecutiveFailures,
    backoffUntil: addMilliseconds(clock.now(), backoffMs),
  });
}

/**
 * Runs `sendRequest` unless `hostname` is in back-off, and records its outcome.
 * The caller must hold the host's lease.
 */
export async function withHostBackoff(context, hostname, sendRequest) {
  const { db, clock } = context;
  const host = await db.Host.findByPk(hostname, {
    attributes: ['name', 'consecutiveFailures', 'backoffUntil'],
  });
  if (host.backoffUntil && host.backoffUntil > clock.now()) {
    throw new FetchError('backing_off', `${hostname} until ${host.backoffUntil.toISOString()}`);
  }

  try {
    const result = await sendRequest();
    await host.update({ consecutiveFailures: 0, backoffUntil: null });
    return result;
  } catch (error) {
    const isHostFailure = error instanceof FetchError && HOST_FAILURE_CODES.includes(error.code);
    if (isHostFailure) await recordFailure(context, host, error);
    throw error;
  }
}
