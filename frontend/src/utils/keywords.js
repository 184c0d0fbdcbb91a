import { keywordSchema, MAX_KEYWORD_LENGTH } from '@salgak/common/alerts';
import { formatNumber } from '@salgak/common/money';
import { splitSearchTerms } from '@salgak/common/search';
import { omit, uniq, xor } from 'es-toolkit';
import { z } from 'zod';
import { parseWon } from './parseAmount';

const SUGGESTED_WORD_COUNT = 2;
const BRACKETED_TEXT = /\[[^\]]*\]|\([^)]*\)/g;
const STARTS_WITH_LETTER = /^[a-z가-힣]/i;

export const splitWordList = (text) =>
  uniq(text.split(',').map((word) => word.trim())).filter(Boolean);

export const joinWordList = (words) => words.join(', ');

/** Converts a keyword to the text of the keyword form's three fields. */
export function toKeywordFormValues({ text = '', excludedWords = [], maxPrice }) {
  return {
    text,
    excludedWords: joinWordList(excludedWords),
    maxPrice: maxPrice ? formatNumber(maxPrice) : '',
  };
}

/** Parses the keyword form's text by the rules that the server applies. */
export const keywordFormSchema = z.transform(({ text, excludedWords, maxPrice }, context) => {
  const { data, error } = keywordSchema.safeParse({
    text,
    excludedWords: splitWordList(excludedWords),
    maxPrice: maxPrice.trim() ? parseWon(maxPrice) : null,
  });
  // An issue with one excluded word belongs to the field that lists them all.
  for (const { message, path } of error?.issues ?? []) {
    context.issues.push({ code: 'custom', message, path: path.slice(0, 1) });
  }
  return data ? omit(data, ['enabled']) : z.NEVER;
});

export function hasSameTerms(firstText, secondText) {
  return xor(splitSearchTerms(firstText), splitSearchTerms(secondText)).length === 0;
}

/** A deal must contain every term of a keyword, so the suggestion is short and omits sizes. */
export function suggestKeyword(dealName) {
  return dealName
    .replace(BRACKETED_TEXT, ' ')
    .split(/[\s,/…]+/)
    .filter((word) => STARTS_WITH_LETTER.test(word))
    .slice(0, SUGGESTED_WORD_COUNT)
    .join(' ')
    .slice(0, MAX_KEYWORD_LENGTH);
}
