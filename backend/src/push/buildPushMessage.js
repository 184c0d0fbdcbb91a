import { formatDealPrice } from '@salgak/common/dealText';
import { differenceInSeconds, hoursToSeconds } from 'date-fns';
import { compact, partition } from 'es-toolkit';
import { truncate } from 'es-toolkit/compat';
import { getNextQuietStart } from '../alerts/quietHours.js';
import { getAlertUrl } from '../alerts/serializer.js';
import { getPriceNote } from '../deals/priceNotes.js';

const MAX_TTL_SECONDS = hoursToSeconds(6);
const DIGEST_LINE_COUNT = 3;
const DIGEST_NAME_LENGTH = 30;

function formatDigestLine({ title, price, priceExclusion, priceNote }) {
  const name = truncate(title, { length: DIGEST_NAME_LENGTH, omission: '…' });
  const note = getPriceNote(priceExclusion, priceNote);
  return compact([name, formatDealPrice({ price }), note && `(${note})`]).join(' ');
}

function describeDigest(alerts) {
  const [onSale, ended] = partition(alerts, (alert) => alert.isOnSale);
  const unlistedCount = onSale.length - DIGEST_LINE_COUNT;
  const lines = compact([
    ...onSale.slice(0, DIGEST_LINE_COUNT).map(formatDigestLine),
    unlistedCount > 0 && `외 ${unlistedCount}건`,
    ended.length > 0 && `${ended.length}건은 그사이 종료됐어요`,
  ]);
  return {
    title: onSale.length > 0 ? `아직 살 수 있는 핫딜 ${onSale.length}건` : '모아 둔 알림이 있어요',
    body: lines.join('\n'),
    url: '/alerts',
  };
}

function describeAlert(alert) {
  return { title: alert.title, body: `${alert.summary}\n${alert.reason}`, url: getAlertUrl(alert) };
}

// A provider must not deliver to a phone that comes back online during quiet hours.
function getTtlSeconds(quietHours, now) {
  const quietStart = getNextQuietStart(quietHours, now);
  if (!quietStart) return MAX_TTL_SECONDS;
  return Math.min(differenceInSeconds(quietStart, now), MAX_TTL_SECONDS);
}

/** @returns {import('./pushSender.js').PushMessage} */
export function buildPushMessage({ alerts, isDigest, quietHours }, now) {
  return {
    ...(isDigest ? describeDigest(alerts) : describeAlert(alerts[0])),
    collapseId: alerts[0].id,
    ttlSeconds: getTtlSeconds(quietHours, now),
  };
}
