/**
 * Parses a vocabulary table. Whitespace separates entries. Within an entry, `|` separates the
 * canonical name from its aliases: `'G마켓|지마켓|gmarket 옥션'` has two entries.
 */
export function parseTerms(table) {
  return parseWords(table).map((entry) => {
    const [name, ...aliases] = entry.split('|');
    return { name, aliases };
  });
}

export function parseWords(table) {
  return table.trim().split(/\s+/);
}
