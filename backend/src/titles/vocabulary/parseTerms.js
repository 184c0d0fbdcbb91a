import { escapeRegExp } from 'es-toolkit';

/** Parses a table of words, which whitespace separates. */
export function parseWords(table) {
  return table.match(/\S+/g) ?? [];
}

/**
 * Parses a table of terms. Within an entry, `|` separates the canonical name from its aliases:
 * `'G마켓|지마켓|gmarket 옥션'` has two entries. An entry
 * continues on the next line after a trailing `|`.
 */
export function parseTerms(table) {
  return parseWords(table.replace(/\|\s+/g, '|')).map((entry) => {
    const [name, ...aliases] = entry.split('|');
    return { name, aliases };
  });
}

/**
 * Builds the source of a regular expression that matches any word of `table`, longest first.
 * `_` marks an optional space: `무료_배송` matches "무료배송" and "무료 배송".
 */
export function buildAlternation(table) {
  const words = parseWords(table).toSorted((first, second) => second.length - first.length);
  return `(?:${words.map((word) => escapeRegExp(word).replaceAll('_', ' ?')).join('|')})`;
}
