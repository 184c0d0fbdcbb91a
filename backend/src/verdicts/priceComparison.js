import { formatWon } from '@salgak/common/money';
import { josa } from 'es-hangul';
import { findLowest, listEarlierSamples } from '../prices/history.js';
import { getUsualPrice } from './usualPrice.js';

const CHEAPER = { final: '싸요', and: '싸고', but: '싸지만' };
const EQUAL = { final: '같아요', and: '같고', but: '같지만' };
const CLOSE = { final: '차이예요', and: '차이고', but: '차이지만' };
const COSTLIER = { final: '비싸요', and: '비싸고', but: '비싸고' };

function buildPhrase(reference, predicate, amount) {
  const isSimilar = predicate === EQUAL || predicate === CLOSE;
  return `${isSimilar ? josa(reference, '와/과') : `${reference}보다`} ${amount}`.trim();
}

/** A price that is itself the year's low is compared with the low before it. */
function findReferenceLow(history, { price, sample }) {
  if (!sample || price > history.yearLow.price) return { low: history.yearLow, name: '최저가' };
  const earlierSamples = listEarlierSamples(history, sample);
  const low = findLowest(earlierSamples.filter(({ day }) => day >= history.yearStartDay));
  return { low, name: '이전 최저가' };
}

/**
 * Words how an assessed price compares with the year's low. A sentence is `phrase`, or
 * `shortPhrase` where space is tight, followed by a form of `predicate`.
 */
export function compareWithLow(history, { level, listing }) {
  const { price } = listing;
  const { low, name } = findReferenceLow(history, listing);
  if (!low) {
    const phrase = `${formatWon(price)}이 가격 기록 ${history.yearPoints.length}개 중 가장`;
    return { low: listing, phrase, shortPhrase: '가격 기록 중 가장', predicate: CHEAPER };
  }

  const label = history.points[0].day < history.yearStartDay ? '지난 1년 최저가' : name;
  const difference = formatWon(Math.abs(price - low.price));
  const describe = (predicate, amount, subject = label) => ({
    low,
    phrase: buildPhrase(`${subject} ${formatWon(low.price)}`, predicate, amount),
    shortPhrase: buildPhrase(subject, predicate, amount),
    predicate,
  });

  if (price < low.price) return describe(CHEAPER, difference);
  if (price === low.price) {
    const usual = getUsualPrice(history);
    return describe(EQUAL, '', price === usual.price ? usual.label : label);
  }
  if (level === 'good') return describe(CLOSE, difference);
  const percent = Math.round(((price - low.price) * 100) / low.price);
  return describe(COSTLIER, percent > 0 ? `${percent}%` : difference);
}
