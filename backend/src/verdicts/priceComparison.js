import { formatWon } from '@salgak/common/money';
import { josa } from 'es-hangul';
import { findLowest, listEarlierSamples } from '../prices/history.js';
import { getLowBadge } from '../prices/lowBadge.js';
import { compareWithUsualPrice } from './usualPrice.js';

const CHEAPER = { final: '싸요', beforeBenefit: '싸고', beforeDrawback: '싸지만' };
const EQUAL = { final: '같아요', beforeBenefit: '같고', beforeDrawback: '같지만' };
const CLOSE = { final: '차이예요', beforeBenefit: '차이고', beforeDrawback: '차이지만' };
const COSTLIER = { final: '비싸요', beforeBenefit: '비싸지만', beforeDrawback: '비싸고' };

function buildPhrase(reference, predicate, amount) {
  const isSimilar = predicate === EQUAL || predicate === CLOSE;
  return `${isSimilar ? josa(reference, '와/과') : `${reference}보다`} ${amount}`.trim();
}

/** A price that is itself the year's low is compared with the low before it. */
function findReferenceLow(history, { price, sample }) {
  if (!sample || price > history.yearLow.price) return { low: history.yearLow, name: '최저가' };
  const earlierSamples = listEarlierSamples(history, sample);
  const low = findLowest(earlierSamples.filter(({ day }) => day >= history.yearStartDay));
  const isFlatSinceStart = !low && price === history.series.getMedianPrice();
  return { low: isFlatSinceStart ? sample : low, name: '이전 최저가' };
}

function describeDifference(history, { level, listing: { price, sample } }, low) {
  const amount = formatWon(Math.abs(price - low.price));
  if (price < low.price) return { predicate: CHEAPER, amount };
  if (price === low.price) {
    // A price that never moves equals its low, but is no bargain.
    const { usualPrice, label } = compareWithUsualPrice(history, price);
    const isUsual = price === usualPrice && !getLowBadge(history, sample);
    return { predicate: EQUAL, amount: '', label: isUsual ? label : undefined };
  }
  if (level === 'good') return { predicate: CLOSE, amount };
  const percent = Math.round(((price - low.price) * 100) / low.price);
  return { predicate: COSTLIER, amount: percent > 0 ? `${percent}%` : amount };
}

/**
 * Words how an assessed price compares with the year's low. A sentence is `phrase`, or
 * `shortPhrase` where space is tight, followed by a form of `predicate`.
 */
export function compareWithLow(history, assessment) {
  const { low, name } = findReferenceLow(history, assessment.listing);
  if (!low) {
    const phrase = `가격 기록 ${history.yearPoints.length}개 중 가장`;
    return { low: assessment.listing, phrase, shortPhrase: phrase, predicate: CHEAPER };
  }

  const lowLabel = history.points[0].day < history.yearStartDay ? '지난 1년 최저가' : name;
  const { predicate, amount, label = lowLabel } = describeDifference(history, assessment, low);
  return {
    low,
    phrase: buildPhrase(`${label} ${formatWon(low.price)}`, predicate, amount),
    shortPhrase: buildPhrase(label, predicate, amount),
    predicate,
  };
}
