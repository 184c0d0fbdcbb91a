import { randomUUID } from 'node:crypto';
import { compact, orderBy } from 'es-toolkit';
import { rankDisagreement, scoreMatch } from '../identity/compareKeys.js';
import { createKey, recordEvidence } from './keys.js';

const MAX_EXEMPLAR_COUNT = 8;

/**
 * @typedef {object} Catalog The part of the catalogue that a batch can touch, changed in place.
 * @property {Map<string, object>} keys By key id.
 * @property {Map<string, object[]>} exemplars By product id. A product without keys has no entry.
 * @property {Map<string, string>} newProducts Categories by product id.
 * @property {Set<string>} extendedProductIds Products that gained an exemplar.
 * @property {Map<string, string>} resolvedDeals Product ids of deals that were pending, by deal id.
 */

function attachKey(catalog, key, productId) {
  const exemplars = catalog.exemplars.get(productId) ?? [];
  const isExemplar = exemplars.length < MAX_EXEMPLAR_COUNT;
  if (isExemplar) {
    catalog.exemplars.set(productId, [...exemplars, key]);
    catalog.extendedProductIds.add(productId);
  }
  if (key.pendingDealId) catalog.resolvedDeals.set(key.pendingDealId, productId);
  Object.assign(key, { productId, pendingDealId: null, isExemplar });
}

/**
 * Keeps a vague title from chaining two products: `key` matches `member`, and must disagree with
 * the rest of its product no more than `member` does. A moderator can merge keys that disagree.
 */
function canJoin(catalog, key, member) {
  function isCompatible(exemplar) {
    const disagreement = exemplar === member ? 0 : rankDisagreement(key, exemplar);
    if (disagreement === 0) return true;
    return disagreement <= rankDisagreement(member, exemplar) || scoreMatch(key, exemplar) > 0;
  }
  return catalog.exemplars.get(member.productId).every(isCompatible);
}

function findMatches(catalog, key, { candidateIds, siblings }) {
  // A re-matched product takes its own keys back first. A new pending key could rule them out.
  const isAvailable = ({ id, productId }) =>
    productId || !siblings || siblings.some((sibling) => sibling.id === id);
  const matches = compact(candidateIds.map((id) => catalog.keys.get(id)))
    .filter(isAvailable)
    .map((candidate) => ({ candidate, score: scoreMatch(key, candidate) }))
    .filter(({ score }) => score > 0);
  return orderBy(matches, ['score'], ['desc']).map(({ candidate }) => candidate);
}

/** A re-matched deal reuses its old product's id, unless another key has taken it. */
function findVacantProductId(catalog, { previousProductId }) {
  return catalog.exemplars.has(previousProductId) ? undefined : previousProductId;
}

function addProduct(catalog, category) {
  const productId = randomUUID();
  catalog.newProducts.set(productId, category);
  return productId;
}

/** A re-matched product moves only as a whole: all keys that agree with `key` must fit too. */
function canLeave(catalog, { siblings }, key, member) {
  const hasMoved = ({ id }) => catalog.keys.get(id)?.productId === member.productId;
  if (siblings.some(hasMoved)) return true;

  const canFollow = (sibling) =>
    scoreMatch(sibling, member) > 0 && canJoin(catalog, sibling, member);
  return siblings.filter((sibling) => rankDisagreement(key, sibling) === 0).every(canFollow);
}

function findExistingProductId(catalog, listing, key, matches) {
  const members = matches.filter((match) => match.productId);
  const vacantId = findVacantProductId(catalog, listing);
  const isEligible = (member) =>
    canJoin(catalog, key, member) && (!vacantId || canLeave(catalog, listing, key, member));

  const isPrevious = ({ productId }) => productId === listing.previousProductId;
  const member = members.filter(isPrevious).find(isEligible) ?? members.find(isEligible);
  return member?.productId ?? vacantId;
}

function chooseProductId(catalog, listing, key, matches) {
  const existingId = findExistingProductId(catalog, listing, key, matches);
  if (existingId) return existingId;

  const hasSecondListing = key.pendingDealId || matches.some((match) => !match.productId);
  return listing.isPinned || hasSecondListing ? addProduct(catalog, listing.category) : null;
}

function assignKey(catalog, listing, key) {
  const matches = findMatches(catalog, key, listing);
  const productId = chooseProductId(catalog, listing, key, matches);
  if (!productId) {
    key.pendingDealId = listing.dealId;
    return;
  }
  attachKey(catalog, key, productId);
  for (const match of matches) {
    if (!match.productId && canJoin(catalog, match, key)) attachKey(catalog, match, productId);
  }
}

function assignListing(catalog, listing) {
  // Two names of nothing but quantities and fillers ("특가 1+1") are not one product.
  if (listing.signature.words.length === 0) return;
  const key = catalog.keys.get(listing.keyId) ?? createKey(listing);
  catalog.keys.set(key.id, key);
  recordEvidence(key, listing);
  key.isPinned ||= Boolean(listing.isPinned);
  if (key.productId) return;

  const pinnedProductId = listing.isPinned && listing.previousProductId;
  if (pinnedProductId) attachKey(catalog, key, pinnedProductId);
  else assignKey(catalog, listing, key);
}

/**
 * Matches the listings in order, and returns a product id or null for each.
 *
 * @param {Catalog} catalog
 */
export function assignProducts(catalog, listings) {
  for (const listing of listings) assignListing(catalog, listing);
  return listings.map(({ keyId }) => catalog.keys.get(keyId)?.productId ?? null);
}
