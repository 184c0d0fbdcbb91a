import { disassemble } from 'es-hangul';
import { normalizeKey } from './normalize.js';
import { regex } from './regex.js';
import { parseUnlistedMall } from './unlistedMall.js';
import { BRAND_STORES, MALL_SUFFIX, MALLS, MARKETPLACES } from './vocabulary/malls.js';

/** A shorter alias starts too many other words (토스트, 알리오) to match as a prefix or with a typo. */
const MIN_DISTINCTIVE_LENGTH = 3;
/** Small malls have near namesakes (동원몰, 동운몰), so their typos need a longer name. */
const MIN_TYPO_LENGTH = 4;

const STARTS_WITH_MALL_SUFFIX = regex`^${MALL_SUFFIX}`;
const MALL_SEPARATOR = /[,/(+]/;

function listSpellings(malls) {
  return malls
    .flatMap(({ name, aliases }) => [name, ...aliases].map((alias) => [normalizeKey(alias), name]))
    .map(([key, name]) => ({ key, name, jamo: disassemble(key) }))
    .sort((first, second) => second.key.length - first.key.length);
}

const SPELLINGS = listSpellings(MALLS);
const MARKETPLACE_SPELLINGS = listSpellings(MARKETPLACES);
const TYPO_SPELLINGS = [
  ...MARKETPLACE_SPELLINGS.filter(({ key }) => key.length >= MIN_DISTINCTIVE_LENGTH),
  ...SPELLINGS.filter(({ key }) => key.length >= MIN_TYPO_LENGTH),
];
const MALL_BY_KEY = new Map(SPELLINGS.map(({ key, name }) => [key, name]));
const MARKETPLACE_BY_KEY = new Map(MARKETPLACE_SPELLINGS.map(({ key, name }) => [key, name]));

function findByPrefix(text) {
  const textKey = normalizeKey(text);
  const firstWord = normalizeKey(text.trim().split(' ')[0]);
  return SPELLINGS.find(
    ({ key }) =>
      textKey.startsWith(key) &&
      (key.length >= MIN_DISTINCTIVE_LENGTH ||
        key === firstWord ||
        STARTS_WITH_MALL_SUFFIX.test(textKey.slice(key.length))),
  )?.name;
}

/** Finds the mall whose spelling is one keystroke away from `text`: 지마캣, 11번기. */
function findByTypo(text) {
  const typed = [...disassemble(normalizeKey(text))];
  return TYPO_SPELLINGS.find(
    ({ jamo }) =>
      jamo.length === typed.length &&
      /^[ㄱ-ㅣ]$/.test(typed.filter((letter, index) => letter !== jamo[index]).join('')),
  )?.name;
}

/** Returns the canonical name of the first known mall that a label or column names, or null. */
export function findKnownMall(label) {
  for (const part of label.split(MALL_SEPARATOR).filter(Boolean)) {
    const name = MALL_BY_KEY.get(normalizeKey(part)) ?? findByPrefix(part) ?? findByTypo(part);
    if (name) return name;
  }
  return null;
}

/** Like `findKnownMall`, but takes [버거킹] as the product's brand and not as its store. */
export function findRetailer(label) {
  const mallName = findKnownMall(label);
  return BRAND_STORES.some(({ name }) => name === mallName) ? null : mallName;
}

/** Returns the canonical name of the marketplace that `word` spells exactly, or null. */
export function findMarketplace(word) {
  return MARKETPLACE_BY_KEY.get(normalizeKey(word)) ?? null;
}

/** Finds a marketplace that is the body's first word, or alone in a bracket. */
function findMarketplaceInBody(body) {
  const words = [body.split(' ')[0], ...(body.match(/[([][^()[\]]+[)\]]/g) ?? [])];
  return words.map(findMarketplace).find(Boolean);
}

/** Chooses the mall's canonical name, or null. A known mall wins over one that is not listed. */
export function resolveMall({ labels, mallLabel, body, columns, linkMallName }) {
  return (
    findKnownMall(columns.mall) ??
    labels.map(findRetailer).find(Boolean) ??
    findKnownMall(mallLabel) ??
    linkMallName ??
    parseUnlistedMall(columns.mall) ??
    parseUnlistedMall(mallLabel) ??
    findMarketplaceInBody(body) ??
    null
  );
}
