import { splitSearchTerms } from '@salgak/common/search';
import { orderBy } from 'es-toolkit';

// Stored in `keywords`: changing this length needs a migration that recomputes the prefixes.
const MAX_PREFIX_LENGTH = 4;

const getPrefix = (term) => [...term].slice(0, MAX_PREFIX_LENGTH).join('');

/**
 * Returns the columns by which a keyword is found. `normalized` is the same for any order of the
 * same terms. The prefixes are those of the two longest terms, which are the most selective.
 */
export function deriveKeywordFields(text) {
  const terms = orderBy(splitSearchTerms(text).sort(), ['length'], ['desc']);
  return {
    normalized: terms.join(' '),
    firstPrefix: getPrefix(terms[0]),
    secondPrefix: getPrefix(terms[1] ?? terms[0]),
  };
}

/** Lists every prefix that a term found in `searchText` can have. */
export function listTermPrefixes(searchText) {
  const characters = [...searchText.replaceAll(' ', '')];
  const prefixes = new Set();
  for (const start of characters.keys()) {
    for (let length = 1; length <= MAX_PREFIX_LENGTH; length += 1) {
      prefixes.add(characters.slice(start, start + length).join(''));
    }
  }
  return [...prefixes];
}
