import { difference, uniq } from 'es-toolkit';
import { DETAILS, LOOKALIKES, VARIANTS, WHOLE_WORD_DETAILS } from './vocabulary/variants.js';
import { buildVocabularyPattern, extractWords } from './words.js';

const TERM_PATTERN = buildVocabularyPattern([...VARIANTS, ...DETAILS, ...LOOKALIKES]);
const OPTION_LIST_PATTERN = /(?<![가-힣])[가-힣]+(?:\/[가-힣]+)+/g;

function findVariantTerms(text) {
  const words = extractWords(text);
  const terms = difference(words.join(' ').match(TERM_PATTERN) ?? [], LOOKALIKES);
  return uniq([...terms, ...words.filter((word) => WHOLE_WORD_DETAILS.includes(word))]);
}

/**
 * Finds the `variants` of lower-case `text`, which another title must repeat, and its `details`,
 * which another title may leave out. Flavours offered as options ("간장/매콤") are details.
 */
export function extractVariants(text) {
  const variants = findVariantTerms(text.replace(OPTION_LIST_PATTERN, ' ')).filter((term) =>
    VARIANTS.includes(term),
  );
  return { variants, details: difference(findVariantTerms(text), variants) };
}
