import { normalizeSearchText } from '@salgak/common/search';
import { maxBy } from 'es-toolkit';
import { cleanText } from '../core/text.js';
import { extractSearchGrams } from '../core/textSearch.js';
import { removeGifts } from '../titles/pack/gifts.js';
import { parsePack } from '../titles/pack/parsePack.js';

/** Prefers a name that gives a unit price, then one with little punctuation. */
function scoreName({ name, pack }) {
  const punctuationCount = name.replace(/[\p{L}\p{N}\s.]/gu, '').length;
  return (pack?.unitSize ? 1 : 0) - punctuationCount / name.length;
}

function describeKey({ name: listedName, normalizedKey }) {
  // A gift belongs to one offer, not to the product.
  const name = cleanText(removeGifts(listedName)).replace(/[\s,/]+$/, '') || listedName;
  return { name, normalizedKey, pack: parsePack(name) };
}

/** Returns the name, pack and search columns of a product, from the clearest of its keys. */
export function describeProduct(keys) {
  const description = maxBy(keys.map(describeKey), scoreName);
  const searchText = normalizeSearchText(description.name);
  return { ...description, searchText, searchGrams: extractSearchGrams(searchText) };
}
