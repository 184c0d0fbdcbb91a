import { uniq } from 'es-toolkit';
import { isSameProduct } from '../products/isSameProduct.js';

// Each matches a quantity or a run of alternatives, such as "5kg" or "3/5/10kg".
const QUANTITY_PATTERNS = [
  /(?<![\w.,])\d[\d.,/]* ?(kg|g|ml|l|gb|tb)(?![a-z])\/?/gi,
  /(?<![\w.,])\d[\d,/]* ?(개입|개|병|캔|팩|봉|입|매|롤|포|정)\/?/g,
];

/** Lets the option's quantity replace the heading's: "양파 3kg/5kg" and "5kg" give "양파 5kg". */
function composeName(itemName, optionName) {
  const statedPatterns = QUANTITY_PATTERNS.filter((pattern) => optionName.search(pattern) >= 0);
  const baseName = statedPatterns.reduce((name, pattern) => name.replace(pattern, ' '), itemName);
  return `${baseName} ${optionName}`;
}

function isReferencedOption(item, option, reference) {
  // On a page of assorted products, an option's name is complete without the heading.
  return [composeName(item.name, option.name), option.name].some((name) =>
    isSameProduct(
      reference,
      { name, price: option.price, isUsed: item.isUsed },
      { sharesMallItem: true },
    ),
  );
}

/**
 * Returns the `{ price, inStock }` of the option of `item` that is the product `reference`, or
 * null if there is none or it is ambiguous.
 *
 * @param {import('../malls/mallItem.js').MallItem} item
 * @param {{name: string, price: number | null, isUsed: boolean}} reference
 */
export function selectOption(item, reference) {
  const matches = item.options.filter((option) => isReferencedOption(item, option, reference));
  const prices = uniq(matches.map((option) => option.price));
  // Of several prices that fit, a cheaper one may be a refill or a case, so the heading's wins.
  const price = prices.length === 1 ? prices[0] : prices.find((value) => value === item.price);
  if (!price) return null;
  return { price, inStock: matches.some((option) => option.price === price && option.inStock) };
}
