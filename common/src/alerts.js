import { z } from 'zod';
import { formatWon } from './money.js';
import { splitSearchTerms } from './search.js';

export const MAX_KEYWORD_COUNT = 30;
export const MAX_KEYWORD_LENGTH = 30;
const MAX_EXCLUDED_WORD_COUNT = 10;
export const MAX_WATCH_COUNT = 200;
const MAX_ALERT_PRICE = 1_000_000_000;
export const KEYWORD_PREVIEW_DAYS = 7;
export const ALERT_HISTORY_DAYS = 30;

/** The app creates this Android notification channel, and the server addresses pushes to it. */
export const ANDROID_CHANNEL_ID = 'deals';

const KEYWORD_MESSAGE = '키워드를 입력해 주세요.';
const EXCLUDED_WORD_MESSAGE = '제외할 단어를 입력해 주세요.';
const PRICE_MESSAGE = `가격은 1원부터 ${formatWon(MAX_ALERT_PRICE)}까지 입력할 수 있어요.`;
const CLOCK_TIME_MESSAGE = '시간은 23:00처럼 입력해 주세요.';

function createPhraseSchema(requiredMessage) {
  return z
    .string(requiredMessage)
    .normalize('NFC')
    .overwrite((text) => text.replace(/\s+/g, ' ').trim())
    .min(1, requiredMessage)
    .max(MAX_KEYWORD_LENGTH, `${MAX_KEYWORD_LENGTH}자까지 입력할 수 있어요.`)
    .refine((text) => splitSearchTerms(text).length > 0, '글자나 숫자를 넣어 주세요.');
}

export const keywordTextSchema = createPhraseSchema(KEYWORD_MESSAGE);

const excludedWordSchema = createPhraseSchema(EXCLUDED_WORD_MESSAGE);

export const alertPriceSchema = z
  .int(PRICE_MESSAGE)
  .min(1, PRICE_MESSAGE)
  .max(MAX_ALERT_PRICE, PRICE_MESSAGE);

const excludedWordsSchema = z
  .array(excludedWordSchema)
  .overwrite((words) => [...new Set(words)])
  .max(MAX_EXCLUDED_WORD_COUNT, `제외할 단어는 ${MAX_EXCLUDED_WORD_COUNT}개까지 넣을 수 있어요.`);

function excludesEveryMatch({ text, excludedWords }) {
  const keywordTerms = splitSearchTerms(text);
  const isInKeyword = (term) => keywordTerms.some((keywordTerm) => keywordTerm.includes(term));
  return excludedWords.some((word) => splitSearchTerms(word).every(isInKeyword));
}

export const keywordSchema = z
  .object({
    text: keywordTextSchema,
    excludedWords: excludedWordsSchema.default([]),
    maxPrice: alertPriceSchema.nullable().default(null),
    enabled: z.boolean().default(true),
  })
  .refine((keyword) => !excludesEveryMatch(keyword), {
    path: ['excludedWords'],
    error: '키워드에 들어 있는 단어는 제외할 수 없어요.',
  });

export const watchSchema = z.object({ baselinePrice: alertPriceSchema });

const clockTimeSchema = z.iso.time({ precision: -1, error: CLOCK_TIME_MESSAGE });

export const alertPreferencesSchema = z
  .object({
    quietStart: clockTimeSchema.nullish(),
    quietEnd: clockTimeSchema.nullish(),
    pushEnabled: z.boolean().optional(),
  })
  // The two times are set, cleared or omitted together.
  .refine(({ quietStart, quietEnd }) => (quietStart && quietEnd) || quietStart === quietEnd, {
    path: ['quietEnd'],
    error: '시작 시간과 끝 시간을 함께 정해 주세요.',
  });
