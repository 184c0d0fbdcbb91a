import { millisecondsInSecond } from 'date-fns/constants';

/** Counts a provider's answer. A digest is late on purpose, so its delay is not recorded. */
export function recordPush({ metrics, clock }, { platform, outcome, isDigest, loggedAt }) {
  metrics.pushes.inc({ platform, outcome });
  if (outcome !== 'sent' || isDigest) return;
  metrics.alertDelay.observe({ platform }, (clock.now() - loggedAt) / millisecondsInSecond);
}
