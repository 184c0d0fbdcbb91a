import { disassemble } from 'es-hangul';
import { normalizeKey } from './normalize.js';
import { isNotice } from './notices.js';
import { regex } from './regex.js';
import {
  MALL_PLACEHOLDERS,
  MALL_SUFFIX,
  MALLS,
  MARKETPLACES,
  STOREFRONT_SUFFIX,
} from './vocabulary/malls.js';

/** A shorter alias starts too many other words (토스트, 알리오) to match as a prefix or with a typo. */
const MIN_DISTINCTIVE_LENGTH = 3;
const MAX_MALL_NAME_LENGTH = 20;

const STARTS_WITH_MALL_SUFFIX = regex`^${MALL_SUFFIX}`;
const TRAILING_STOREFRONT = regex` ?${STOREFRONT_SUFFIX}$`;
const MALL_SEPARATOR = /[,/(+]/;

function listSpellings(malls) {
  return malls
    .flatMap(({ name, aliases }) => [name, ...aliases].map((alias) => [normalizeKey(alias), name]))
    .map(([key, name]) => ({ key, name, jamo: disassemble(key) }))
    .sort((first, second) => second.key.length - first.key.length);
}

const SPELLINGS = listSpellings(MALLS);
const MARKETPLACE_SPELLINGS = listSpellings(MARKETPLACES);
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

/** Finds the marketplace whose spelling is one keystroke away from `text`: 지마캣, 11번기. */
function findByTypo(text) {
  const typed = [...disassemble(normalizeKey(text))];
  return MARKETPLACE_SPELLINGS.find(
    ({ key, jamo }) =>
      key.length >= MIN_DISTINCTIVE_LENGTH &&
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

/** Returns the canonical name of the marketplace that `word` spells exactly, or null. */
export function findMarketplace(word) {
  return MARKETPLACE_BY_KEY.get(normalizeKey(word)) ?? null;
}

/** Finds a marketplace that is the body's first word, or alone in a bracket. */
function findMarketplaceInBody(body) {
  const words = [body.split(' ')[0], ...(body.match(/[([][^()[\]]+[)\]]/g) ?? [])];
  return words.map(findMarketplace).find(Boolean);
}

function parseUnlistedMall(label) {
  const name = label.split(MALL_SEPARATOR)[0].trim().replace(TRAILING_STOREFRONT, '');
  const isName = /\p{L}.|.\p{L}/u.test(name) && name.length <= MAX_MALL_NAME_LENGTH;
  if (!isName || MALL_PLACEHOLDERS.includes(normalizeKey(name)) || isNotice(name)) return null;
  // One spelling for each mall keeps the mall filter free of near-duplicates.
  return name.replace(/(?<=[가-힣]) | (?=[가-힣])/g, '').toUpperCase();
}

/** Chooses the mall's canonical name, or null. A known mall wins over one that is not listed. */
export function resolveMall({ labels, mallLabel, body, columns, linkMallName }) {
  return (
    [columns.mall, ...labels].map(findKnownMall).find(Boolean) ??
    linkMallName ??
    parseUnlistedMall(columns.mall) ??
    parseUnlistedMall(mallLabel) ??
    findMarketplaceInBody(body) ??
    null
  );
}
