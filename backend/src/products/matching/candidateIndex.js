import { union, uniq } from 'es-toolkit';
import { upsertRows } from '../../core/bulkWrites.js';
import { buildIndexedLookup } from '../../core/indexedLookup.js';
import { extractNameTerms, extractOfferTerms, MIN_CANDIDATE_WEIGHT } from './indexTerms.js';

// These bound the work for one listing, whatever the size of the catalogue.
const MAX_KEYS_PER_TERM = 16;
const MAX_CANDIDATE_COUNT = 8;

/** A key that has a product needs no search, and a key's name is indexed only once. */
function planLookups(listings, storedKeys) {
  const knownKeyIds = new Set(storedKeys.keys());
  return listings.map((listing) => {
    const { keyId, previousProductId } = listing;
    // Re-matching indexes pinned keys again, since the rules for their terms may have changed.
    const indexesName = !knownKeyIds.has(keyId) || Boolean(previousProductId);
    const needsSearch = !storedKeys.get(keyId)?.productId;
    knownKeyIds.add(keyId);

    const offerTerms = extractOfferTerms(listing);
    const terms = indexesName || needsSearch ? [...extractNameTerms(listing), ...offerTerms] : [];
    return { searchTerms: needsSearch ? terms : [], newTerms: indexesName ? terms : offerTerms };
  });
}

function rankCandidates(postings, terms, ownKeyId) {
  const candidates = new Map();
  for (const term of terms) {
    const keyIds = postings.get(term.id) ?? [];
    for (const keyId of keyIds) {
      if (!candidates.has(keyId)) candidates.set(keyId, { keyId, weight: 0, score: 0 });
      const candidate = candidates.get(keyId);
      candidate.weight += term.weight;
      candidate.score += term.weight / Math.sqrt(keyIds.length);
    }
  }
  return [...candidates.values()]
    .filter(({ keyId, weight }) => keyId !== ownKeyId && weight >= MIN_CANDIDATE_WEIGHT)
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ keyId }) => keyId);
}

function addPostings(postings, terms, keyId) {
  for (const { id } of terms) {
    const keyIds = postings.get(id) ?? [];
    if (!keyIds.includes(keyId)) postings.set(id, [keyId, ...keyIds].slice(0, MAX_KEYS_PER_TERM));
  }
}

/** Returns a map from each known term's id to the ids of its keys, newest first. */
async function loadPostings({ db }, terms, transaction) {
  // pg parses JSON several times faster than an array.
  const rows = await db.select(
    `SELECT id, to_json(key_ids::text[]) AS key_ids FROM product_terms
     WHERE ${buildIndexedLookup('id', '$termIds::bigint[]')}`,
    { termIds: uniq(terms.map(({ id }) => id)) },
    transaction,
  );
  return new Map(rows.map(({ id, keyIds }) => [id, keyIds]));
}

/**
 * Adds the listings to the stored index, and returns them with their `candidateIds`. Each listing
 * sees exactly the listings before it, so the result does not depend on the size of the batch.
 * `storedKeys` maps the ids of the listings' existing keys to their rows.
 */
export async function indexListings(context, { listings, storedKeys }, transaction) {
  const lookups = planLookups(listings, storedKeys);
  const terms = lookups.flatMap(({ searchTerms, newTerms }) => [...searchTerms, ...newTerms]);
  const storedPostings = await loadPostings(context, terms, transaction);
  const postings = new Map(storedPostings);

  const indexedListings = listings.map((listing, index) => {
    const { searchTerms, newTerms } = lookups[index];
    const candidateIds = rankCandidates(postings, searchTerms, listing.keyId);
    addPostings(postings, newTerms, listing.keyId);
    const siblingIds = listing.siblings?.map(({ id }) => id) ?? [];
    return { ...listing, candidateIds: union(candidateIds, siblingIds) };
  });

  const changedRows = [...postings]
    .filter(([id, keyIds]) => keyIds !== storedPostings.get(id))
    .map(([id, keyIds]) => ({ id, keyIds }));
  await upsertRows(context.db.ProductTerm, changedRows, transaction);
  return indexedListings;
}
