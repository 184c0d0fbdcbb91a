import { normalizeSearchText } from '@salgak/common/search';
import { maxBy, meanBy, sortBy } from 'es-toolkit';
import { cleanText } from '../core/text.js';
import { extractSearchGrams } from '../core/textSearch.js';
import { hasUsedMarker } from '../titles/notices.js';
import { removeExtras } from '../titles/pack/extras.js';
import { parseTitle } from '../titles/parseTitle.js';
import { buildSignature } from './identity/signature.js';
import { PROMOTION_WORDS } from './identity/vocabulary/fillers.js';
import { measureCoverage } from './identity/wordOverlap.js';
import { countFillers } from './identity/words.js';

/** What each trait adds to the score of a name. */
const WEIGHTS = {
  hasSize: 10,
  hasBrand: 5,
  isTruncated: -20,
  unsharedSyllable: -0.75,
  omittedSyllable: -0.5,
  filler: -1,
  punctuationMark: -1,
  character: -0.1,
  space: 0.05,
};

const PROMOTION = `(?:${PROMOTION_WORDS.join('|')})`;

const PROMOTION_PATTERNS = [
  /^\d{1,2}%(?:\+\d{1,2}%)? /, // 15%+5% 참외
  new RegExp(String.raw`[([]${PROMOTION}(?![가-힣])[^()[\]\d]*[)\]]`, 'g'), // (도착보장/무라벨)
  new RegExp(String.raw`(?<!\S)${PROMOTION}(?!\S)`, 'g'), // 기저귀 모음전
  /(?<=\d[개팩봉병캔입]\)?) \/ \D*$/, // 캔김 5개 / 끝까지 바삭하다
];

function removePromotion(name) {
  return PROMOTION_PATTERNS.reduce((text, pattern) => text.replace(pattern, ' '), name);
}

/** Promotion, gifts and the other products of a post belong to one offer, not to the product. */
function cleanName(listedName, { qualifiers }) {
  const name =
    cleanText(removePromotion(removeExtras(listedName))).replace(/[ ,/.]+$/, '') || listedName;
  return qualifiers.includes('used') && !hasUsedMarker(name) ? `${name} (중고·리퍼)` : name;
}

function createCandidate({ name, normalizedKey, signature = buildSignature({ name }) }) {
  return { name: cleanName(name, signature), normalizedKey, signature };
}

/** The best name is complete and plain, and says what the product's other names say. */
function scoreName({ name, signature }, candidates) {
  const { words, totalSize, brands, isTruncated } = signature;
  const otherWordLists = candidates.map((candidate) => candidate.signature.words);
  const traits = {
    hasSize: totalSize !== null,
    hasBrand: brands.length > 0,
    isTruncated,
    unsharedSyllable: meanBy(otherWordLists, (others) => measureCoverage(words, others).extra),
    omittedSyllable: meanBy(otherWordLists, (others) => measureCoverage(others, words).extra),
    filler: countFillers(name.toLowerCase()),
    punctuationMark: name.replace(/[\p{L}\p{N} .]/gu, '').length,
    character: name.replaceAll(' ', '').length,
    space: name.split(' ').length - 1,
  };
  return Object.entries(traits).reduce((sum, [trait, value]) => sum + WEIGHTS[trait] * value, 0);
}

/** Returns the name, tags, pack and search columns of a product, from the best named of its keys. */
export function describeProduct(keys) {
  const candidates = sortBy(keys, ['normalizedKey']).map(createCandidate);
  const { name, normalizedKey } = maxBy(candidates, (candidate) =>
    scoreName(candidate, candidates),
  );
  const { tags, pack } = parseTitle({ title: name });
  const searchText = normalizeSearchText(name);
  return {
    name,
    normalizedKey,
    tags,
    pack,
    searchText,
    searchGrams: extractSearchGrams(searchText),
  };
}
