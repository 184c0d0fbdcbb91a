// `+`, `%` and `.` are not separators: they carry meaning in "1++", "100%" and "1.5L".
const SEPARATORS = /[^\p{L}\p{N}+%.]+/gu;
const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;

/** Folds case and character width, and turns each run of punctuation or spaces into one space. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(SEPARATORS, ' ')
    .trim();
}

/** Splits a query or keyword into distinct normalized terms, none of which contains a space. */
export function splitSearchTerms(query) {
  const terms = query
    .normalize('NFKC')
    .split(/\s|,(?!\d{3})/)
    .map((word) => normalizeSearchText(word).replaceAll(' ', ''));
  return [...new Set(terms)].filter(Boolean);
}

/**
 * Builds the pattern that finds `term` in normalized text: anywhere inside a word, or across
 * spaces when it starts a word. The pattern is valid in both JavaScript and PostgreSQL.
 */
export function buildTermPattern(term) {
  const characters = [...term].map((character) => character.replace(/[+.]/, '\\$&'));
  return `${characters.join('')}|(^| )${characters.join(' ?')}`;
}

export function containsTerm(normalizedText, term) {
  // Compiling the pattern is slow, and only a match across spaces needs it.
  if (!normalizedText.replaceAll(' ', '').includes(term)) return false;
  return normalizedText.includes(term) || new RegExp(buildTermPattern(term)).test(normalizedText);
}
