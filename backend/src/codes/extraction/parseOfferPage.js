import { compact, uniqBy } from 'es-toolkit';
import { getMultilineText, getText, splitSelection } from '../../boards/fields/text.js';
import { loadHtml } from '../../core/http/loadHtml.js';
import { formatBenefit, statesBenefit } from './benefits.js';
import { containsCode, findStatedCodes, getTextBesideCode, isPlausibleCode } from './codeTokens.js';
import { parseExpiry, parseFutureStart } from './offerPeriod.js';

const MIN_PAGE_TEXT_LENGTH = 100;
const MAX_CARD_TEXT_LENGTH = 1500;

const CODE_ATTRIBUTES = ['value', 'data-coupon-code', 'data-promo-code', 'data-clipboard-text'];
const CODE_SELECTOR = `input.code, [data-coupon-code], [data-promo-code], [data-clipboard-text],
  [class*="coupon-code"], [class*="promo-code"]:not(.no-promo-code)`;
const CARD_SELECTOR = 'li, article, tr, [class$="card"], [class*="card "]';
const BLOCK_SELECTOR = 'article, section, div, p, li, tr, br, button';
const HEADING_SELECTOR = 'h1, h2, h3, h4, h5, h6';

// A badge of its own. Terms such as "소진 시 조기 종료" describe an offer that is still running.
const ENDED_PATTERN =
  /^[[(]?(?:(?:선착순|쿠폰|행사|프로모션|기간) ?)?(?:종료|소진|마감|만료|expired)(?: ?완료|됨|되었습니다)?(?:[\])]|\.?$)/im;

function loadContent({ body, charset }) {
  const $ = loadHtml(body, charset);
  $('script, style, noscript, template, nav, body > header, body > footer').remove();
  // Given a string instead of a node, cheerio would parse it again for every element.
  const createText = (text) => $.parseHTML(text);
  $(`${HEADING_SELECTOR}, ${BLOCK_SELECTOR}`).before(createText('\n')).after(createText('\n'));
  $('dt').before(createText('\n'));
  $('dd, td, th').before(createText(' '));
  return $('body');
}

function findMarkedCodes(content) {
  return splitSelection(content.find(CODE_SELECTOR)).flatMap((element) => {
    const values = [...CODE_ATTRIBUTES.map((name) => element.attr(name)?.trim()), getText(element)];
    const code = compact(values).find(isPlausibleCode);
    return code ? [{ code, element }] : [];
  });
}

function findInnermostElement(element, code) {
  const child = splitSelection(element.children()).find((candidate) =>
    containsCode(candidate.text(), code),
  );
  return child ? findInnermostElement(child, code) : element;
}

/** Returns the element that describes one offer: the nearest card that states a benefit. */
function findCard(element) {
  const candidates = [element, ...splitSelection(element.parents())].filter((candidate) => {
    const text = getText(candidate) ?? '';
    return text.length <= MAX_CARD_TEXT_LENGTH && statesBenefit(text);
  });
  return candidates.find((candidate) => candidate.is(CARD_SELECTOR)) ?? candidates[0];
}

function parseOffer({ code, element }, today) {
  const card = findCard(element);
  if (!card) return null;

  const text = getMultilineText(card);
  const benefitLine = text.split('\n').find(statesBenefit) ?? text;
  const benefit = getTextBesideCode(benefitLine);
  const heading = getText(card.find(HEADING_SELECTOR)) ?? '';
  return {
    code,
    benefit: formatBenefit(benefitLine.includes(heading) ? benefit : `${heading} ${benefit}`),
    startsAt: parseFutureStart(text, today),
    expiresAt: parseExpiry(text, today),
    isEnded: ENDED_PATTERN.test(text),
  };
}

function listAttributeValues(content) {
  return [...CODE_ATTRIBUTES, 'href'].flatMap((name) =>
    splitSelection(content.find(`[${name}]`)).map((element) => element.attr(name)),
  );
}

/**
 * Parses a page that publishes codes. `searchText` has every text and attribute in which a known
 * code can be confirmed. Returns null for a page that scripts would have to fill in.
 *
 * @returns {{ searchText: string, offers: { code: string, benefit: string,
 *   startsAt: string | null, expiresAt: string | null, isEnded: boolean }[] } | null}
 */
export function parseOfferPage(page, today) {
  const content = loadContent(page);
  const text = getMultilineText(content);
  const statedCodes = findStatedCodes(text).map((code) => ({
    code,
    element: findInnermostElement(content, code),
  }));
  const candidates = uniqBy([...findMarkedCodes(content), ...statedCodes], ({ code }) => code);
  const offers = compact(candidates.map((candidate) => parseOffer(candidate, today)));

  if (offers.length === 0 && text.length < MIN_PAGE_TEXT_LENGTH) return null;
  return { offers, searchText: [text, ...listAttributeValues(content)].join('\n') };
}
