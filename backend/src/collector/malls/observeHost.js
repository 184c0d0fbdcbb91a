import { FetchError } from '../../core/http/fetchError.js';
import { enqueueJob } from '../../core/jobs.js';
import { cleanText } from '../../core/text.js';
import { FeedError } from '../../malls/feeds/feedError.js';
import { OUTCOMES, recordOutcomes } from '../../observations/mallHealth.js';
import {
  claimTarget,
  completeTarget,
  releaseTarget,
  withLeaseRenewal,
} from '../../observations/targetQueue.js';
import { resolveMallName } from '../../observations/targets.js';
import { observeFeed } from './observeFeed.js';
import { observeListing } from './observeListing.js';
import { observeProductPage } from './observeProductPage.js';

const BUSY_HOST_DELAY_MS = 10_000;
const REFUSAL_CODES = ['blocked', 'disallowed'];

/** Each resolves with `{ counts, error?, feedExtent? }`, where `counts` is keyed by outcome. */
const OBSERVERS = { page: observeProductPage, listing: observeListing, feed: observeFeed };

export function buildHostJob(host) {
  return { name: 'observe_host', payload: { host }, jobKey: `observe_host:${host}` };
}

function finishCheck(context, target, { counts, error, feedExtent }) {
  const { host, kind, mallName } = target;
  const outcome = OUTCOMES.find((name) => counts[name] > 0) ?? 'no-price';
  if (error && target.isConfigured) {
    context.logger.warn({ host, kind, counts, error }, 'mall observation reported errors');
  }
  return context.db.runTransaction(async (transaction) => {
    await completeTarget(context, target, { outcome, error, feedExtent }, transaction);
    await recordOutcomes(context, { mallName, counts }, transaction);
    await enqueueJob(context, buildHostJob(host), transaction);
  });
}

async function handleFailure(context, target, error) {
  if (error.code === 'host_busy') {
    await releaseTarget(context, target);
    await enqueueJob(context, { ...buildHostJob(target.host), delayMs: BUSY_HOST_DELAY_MS });
  } else if (error.code === 'backing_off' || error.name === 'AbortError') {
    // The next planning run takes the host up again.
    await releaseTarget(context, target);
  } else {
    const outcome = REFUSAL_CODES.includes(error.code) ? error.code : 'failed';
    await finishCheck(context, target, {
      counts: { [outcome]: 1 },
      error: cleanText(error.message),
    });
    if (!(error instanceof FetchError || error instanceof FeedError)) throw error;
  }
}

/**
 * Checks one due target of `host`, and then queues itself again behind the other hosts, so that
 * the hosts take turns.
 */
export async function observeHost(context, { host }, { abortSignal }) {
  const claimedTarget = await claimTarget(context, host);
  if (!claimedTarget) return;

  const target = { ...claimedTarget, mallName: resolveMallName(context.config, claimedTarget) };
  const observeTarget = () => OBSERVERS[target.kind](context, target, abortSignal);
  await withLeaseRenewal(context, target, observeTarget).then(
    (result) => finishCheck(context, target, result),
    (error) => handleFailure(context, target, error),
  );
}
