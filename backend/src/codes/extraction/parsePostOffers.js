import { toKoreanDay } from '@salgak/common/koreanTime';
import { uniqBy } from 'es-toolkit';
import { findSiteByName, findSiteByUrl } from '../sites.js';
import { describeDiscount, formatBenefit, statesBenefit, statesDiscountTier } from './benefits.js';
import { containsCode, findCodeTokens, findStatedCodes, getTextBesideCode } from './codeTokens.js';
import { parseExpiry, parseFutureStart } from './offerPeriod.js';

const MAX_BODY_LENGTH = 20_000;
const MAX_CODES_PER_POST = 20;
const DEFAULT_BENEFIT = '할인 조건은 원문에서 확인해 주세요';
const PERIOD_PATTERN = /기간|기한|까지|만료/;
const ENDED_MARK_PATTERN = /[[(](?:종료|소진|마감|만료)됨?[\])]/;
const BRACKETED_TEXT_PATTERN = /\[[^\]]*\]|\([^)]*\)/g;

/** Returns the travel site or overseas mall that a deal is about, or undefined. */
export function findDealSite({ mallName, title, shopUrl, resolvedShopUrl }) {
  const names = mallName ? [mallName] : title.split(/[\s[\]()/]+/);
  return names.map(findSiteByName).find(Boolean) ?? findSiteByUrl(resolvedShopUrl ?? shopUrl);
}

/** A sale's codes come as a table, whose rows start or end with an unlabelled code. */
function findTierCodes(line) {
  const codes = statesDiscountTier(line) ? findCodeTokens(line) : [];
  const words = line.match(/[\w가-힣][\w가-힣-]*/g);
  return codes.length === 1 && [words[0], words.at(-1)].includes(codes[0]) ? codes : [];
}

function findBodyCodes(title, lines) {
  const isCodeList = /코드|code/i.test(title);
  const tierCodes = isCodeList ? lines.flatMap(findTierCodes) : [];
  return [
    ...findStatedCodes(lines.join('\n')),
    ...tierCodes.filter((code) => !containsCode(title, code)),
  ];
}

function describeBenefit(deal, { discount, isOnlyCode }) {
  const subject = formatBenefit(getTextBesideCode(deal.title.replace(BRACKETED_TEXT_PATTERN, '')));
  const isProductDeal = deal.isSingleProduct && Boolean(deal.price ?? deal.foreignPrice);
  if (isProductDeal) return formatBenefit(`${subject} 구매 시 ${discount ?? '할인'}`);
  if (!statesBenefit(subject)) return discount ?? DEFAULT_BENEFIT;
  return isOnlyCode ? subject : (discount ?? subject);
}

/**
 * Finds the codes that a post plainly states in its title, its body or the board's code field.
 *
 * @returns {{ code: string, benefit: string, startsAt: string | null, expiresAt: string | null,
 *   isEnded: boolean }[]}
 */
export function parsePostOffers(deal, { bodyText = '', discountCode = '' } = {}) {
  const postedDay = toKoreanDay(deal.postedAt);
  const lines = bodyText.slice(0, MAX_BODY_LENGTH).split('\n');
  const periodText = lines.filter((line) => PERIOD_PATTERN.test(line)).join('\n');
  const findDay = (parseDay, line) =>
    parseDay(line, postedDay) ?? parseDay(deal.title, postedDay) ?? parseDay(periodText, postedDay);

  const codes = uniqBy(
    [
      ...findStatedCodes(deal.title),
      ...findCodeTokens(discountCode),
      ...findBodyCodes(deal.title, lines),
    ],
    (code) => code.toUpperCase(),
  );
  return codes.slice(0, MAX_CODES_PER_POST).map((code) => {
    const line = lines.find((candidate) => containsCode(candidate, code)) ?? '';
    const discount = describeDiscount(line);
    return {
      code,
      benefit: describeBenefit(deal, { discount, isOnlyCode: codes.length === 1 }),
      startsAt: findDay(parseFutureStart, line),
      expiresAt: findDay(parseExpiry, line),
      isEnded: ENDED_MARK_PATTERN.test(line),
    };
  });
}
