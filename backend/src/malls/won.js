// Well inside a PostgreSQL integer, also after shipping is added.
const MAX_AMOUNT = 1_000_000_000;

// Three zeros are no fraction: "19.000" may mean 19,000, so it is rejected as ambiguous.
const AMOUNT = /^(?:[₩￦]|KRW)? ?(\d{1,3}(?:,\d{3})+|\d+)(?:\.(?:0{1,2}|0{4,}))? ?(?:원|KRW)?$/i;
const AMOUNT_IN_TEXT = /(?<![\d,.])\d[\d,]* ?원/;

const collapseSpaces = (text) => text.replace(/\s+/g, ' ').trim();

/** Parses a value that is only a whole won amount, such as 19900, "19,900원" or "0 KRW". */
export function parseWon(value) {
  if (typeof value !== 'string' && typeof value !== 'number') return null;
  const digits = collapseSpaces(String(value)).match(AMOUNT)?.[1];
  if (!digits) return null;
  const amount = Number(digits.replaceAll(',', ''));
  return amount <= MAX_AMOUNT ? amount : null;
}

/** Like `parseWon`, but zero is null too: malls use it as a placeholder for "no price". */
export function parsePrice(value) {
  return parseWon(value) || null;
}

/** Returns the first price in display text such as "44% 최적가 66,640 원". */
export function findPrice(text) {
  return parsePrice(collapseSpaces(text).match(AMOUNT_IN_TEXT)?.[0] ?? text);
}
