const AMOUNT = /^₩?(\d{1,3}(?:,\d{3})+|\d*)(\.\d*)?(만원?|원|개|kg|g|ml|l)?$/;
const DOTTED_THOUSANDS = /^\d{1,3}(\.\d{3})+원?$/;
const SUFFIX_MULTIPLIERS = { 만: 10_000, 만원: 10_000, kg: 1000, l: 1000 };

const normalizeAmount = (text) => text.normalize('NFKC').toLowerCase().replace(/\s/g, '');

/** Parses a number as people type it ("5,000", "5000원", "1.5L"). Blank is 0, and invalid is NaN. */
export function parseAmount(text) {
  const match = normalizeAmount(text).match(AMOUNT);
  if (!match) return NaN;
  const [, integer, fraction = '', suffix] = match;
  return Number(`0${integer.replaceAll(',', '')}${fraction}`) * (SUFFIX_MULTIPLIERS[suffix] ?? 1);
}

/** Like `parseAmount`, but rounds to whole won and takes "19.900" as 19,900. */
export function parseWon(text) {
  const amount = normalizeAmount(text);
  return Math.round(
    parseAmount(DOTTED_THOUSANDS.test(amount) ? amount.replaceAll('.', '') : amount),
  );
}
