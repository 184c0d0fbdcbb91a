import { difference, intersection, uniq } from 'es-toolkit';
import {
  COLOR_VARIANTS,
  DETAILS,
  EXCLUSIVE_GROUPS,
  LOOKALIKES,
  VARIANTS,
  WHOLE_WORD_DETAILS,
} from './vocabulary/variants.js';
import { buildVocabularyPattern, splitWords } from './words.js';

const TERM_PATTERN = buildVocabularyPattern([...VARIANTS, ...DETAILS, ...LOOKALIKES]);
const CHOICE_PATTERN = buildVocabularyPattern([...EXCLUSIVE_GROUPS.flat(), ...LOOKALIKES]);

// "간장/매콤", and the examples in "골라담기 단팥 치즈 등" and "(김치 함박 등)".
const OPTION_LIST_PATTERN =
  /(?<![가-힣])[가-힣]+(?:\/[가-힣]+)+|(?:골라담기|\()[^()]* 등(?![가-힣])/g;

// Whatever precedes 맛 is a flavour, in the vocabulary or not, unless it is the default one.
const FLAVOR_STEM_PATTERN = /[가-힣]{2}(?<!보통|기본|오리지널|플레인)(?=맛(?![가-힣]))/g;

// "버즈4/버즈4 프로" offers two models at the price of one of them, and does not say which.
const MODEL_CHOICE_PATTERN = /([a-z가-힣]{1,8}\d{1,4}) ?\/ ?\1/;

const findTerms = (text, pattern) => uniq(difference(text.match(pattern) ?? [], LOOKALIKES));

/**
 * Finds the `variants` of respelled `text`, which another title must repeat, and its `details` and
 * `choices`, which another title may leave out. Flavours offered as options ("간장/매콤") are details.
 */
export function extractVariants(text, { isConsumable }) {
  const words = splitWords(text);
  const requiredText = text.replace(OPTION_LIST_PATTERN, ' ');
  const variants = intersection(findTerms(requiredText, TERM_PATTERN), VARIANTS);
  return {
    variants: [
      ...variants,
      ...findTerms(requiredText, FLAVOR_STEM_PATTERN),
      ...(isConsumable ? intersection(COLOR_VARIANTS, words) : []),
      ...(MODEL_CHOICE_PATTERN.test(text) ? ['modelChoice'] : []),
    ],
    details: [
      ...difference(findTerms(text, TERM_PATTERN), variants),
      ...intersection(WHOLE_WORD_DETAILS, words),
    ],
    choices: findTerms(text, CHOICE_PATTERN),
  };
}
