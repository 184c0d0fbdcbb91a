import { compact, orderBy, uniq } from 'es-toolkit';
import { upsertRows } from '../../core/bulkWrites.js';
import { hashText } from './hashText.js';
import { buildIndexedLookup } from './indexedLookup.js';

// Together these bound the work for one listing, whatever the size of the catalogue.
const MAX_GRAM_COUNT = 12;
const MAX_KEYS_PER_TERM = 24;
const MAX_CANDIDATE_COUNT = 8;

const MIN_CANDIDATE_WEIGHT = 2;

/** Syllable pairs survive any spacing and word order. Latin words are rare enough as they are. */
function extractGrams(words) {
  const hangul = words.join('').replace(/[^가-힣]/g, '');
  const pairs = [...hangul.slice(1)].map((syllable, index) => hangul[index] + syllable);
  const latinWords = words.filter((word) => /^[a-z\d]{3,}$/.test(word));
  return uniq([...latinWords, ...pairs]).slice(0, MAX_GRAM_COUNT);
}

/** Listings of one product share a count or a total size, so grams are indexed under each. */
function listPartitions({ count, totalSize }) {
  if (totalSize === null) return [`count:${count}`];
  return compact([count > 1 && `count:${count}`, `size:${totalSize}`]);
}

/** Returns the index terms of a listing. An identifier weighs enough to make a candidate alone. */
export function extractTerms({ signature, itemKey, price }) {
  const grams = extractGrams(signature.words);
  const toTerm = (weight) => (text) => ({ id: hashText(text), weight });
  const gramTerms = listPartitions(signature).flatMap((partition) =>
    grams.map((gram) => `${partition}:${gram}`),
  );
  const identifiers = [
    itemKey && `item:${itemKey}`,
    ...signature.codes.map((code) => `code:${code}`),
  ];
  return [
    ...compact([...gramTerms, price && `price:${price}`]).map(toTerm(1)),
    ...compact(identifiers).map(toTerm(MIN_CANDIDATE_WEIGHT)),
  ];
}

function rankCandidates(postings, terms, ownKeyId) {
  const candidates = new Map();
  for (const term of terms) {
    const keyIds = (postings.get(term.id) ?? []).filter((keyId) => keyId !== ownKeyId);
    for (const keyId of keyIds) {
      const candidate = candidates.get(keyId) ?? { keyId, weight: 0, score: 0 };
      candidate.weight += term.weight;
      candidate.score += term.weight / Math.sqrt(keyIds.length);
      candidates.set(keyId, candidate);
    }
  }
  const eligible = [...candidates.values()].filter(({ weight }) => weight >= MIN_CANDIDATE_WEIGHT);
  return orderBy(eligible, ['score'], ['desc'])
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ keyId }) => keyId);
}

/**
 * Returns the ids of the keys most like `keyId`, then adds it to `postings`, a map from term id to
 * the newest key ids.
 */
export function searchAndIndex(postings, keyId, terms) {
  const candidateIds = rankCandidates(postings, terms, keyId);
  for (const { id } of terms) {
    const keyIds = postings.get(id) ?? [];
    if (!keyIds.includes(keyId)) postings.set(id, [keyId, ...keyIds].slice(0, MAX_KEYS_PER_TERM));
  }
  return candidateIds;
}

/**
 * Adds the listings to the stored index, and returns them with their `candidateIds`. Each listing
 * sees exactly the listings before it, so the result does not depend on the size of the batch.
 */
export async function indexListings({ db }, listings, transaction) {
  const termLists = listings.map(extractTerms);
  const rows = await db.select(
    `SELECT id, key_ids FROM product_terms
     WHERE ${buildIndexedLookup('id', '$termIds::bigint[]')}`,
    { termIds: uniq(termLists.flat().map(({ id }) => id)) },
    transaction,
  );
  const storedPostings = new Map(rows.map(({ id, keyIds }) => [id, keyIds]));
  const postings = new Map(storedPostings);

  const indexedListings = listings.map((listing, index) => ({
    ...listing,
    candidateIds: searchAndIndex(postings, listing.keyId, termLists[index]),
  }));

  const changedRows = [...postings]
    .filter(([id, keyIds]) => keyIds !== storedPostings.get(id))
    .map(([id, keyIds]) => ({ id, keyIds }));
  await upsertRows(db.ProductTerm, changedRows, transaction);
  return indexedListings;
}
