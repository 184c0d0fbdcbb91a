import { containsTerm, splitSearchTerms } from '@salgak/common/search';
import { memoize } from 'es-toolkit';
import { buildIndexedLookup } from '../../core/indexedLookup.js';
import { listTermPrefixes } from './keywordTerms.js';

/**
 * Finds the enabled keywords that `deal` satisfies. A keyword that was saved after the deal was
 * first seen does not match, so an edit to an old post does not announce it as new.
 */
export async function findMatchingKeywords({ db }, { searchText, price, fetchedAt }) {
  const compactText = searchText.replaceAll(' ', '');
  const candidates = await db.select(
    `SELECT id, user_id, text, nullif(excluded_words, '{}') AS excluded_words FROM keywords
     WHERE enabled
       AND ${buildIndexedLookup('first_prefix', '$prefixes::text[]')}
       AND (second_prefix = first_prefix OR strpos($compactText, second_prefix) > 0)
       AND (max_price < $price) IS NOT TRUE
       AND updated_at <= $fetchedAt`,
    { prefixes: listTermPrefixes(searchText), compactText, price, fetchedAt },
  );

  // Many users share a keyword.
  const isInTitle = memoize((phrase) =>
    splitSearchTerms(phrase).every((term) => containsTerm(searchText, term)),
  );
  return candidates.filter(
    ({ text, excludedWords }) => isInTitle(text) && !excludedWords?.some(isInTitle),
  );
}
