import { getQueryParameter } from '../links/urls.js';
import { findMainProduct } from '../schemaOrg/findMainProduct.js';
import { parseSchemaOrgProduct } from '../schemaOrg/parseSchemaOrgProduct.js';
import { findPrice } from '../won.js';

/** The `sku` is "{productId}-{itemId}", where `itemId` is the option that the page shows. */
function showsOtherOption($, pageUrl) {
  const requestedOptionId = getQueryParameter(pageUrl, 'itemId');
  const [, shownOptionId] = String(findMainProduct($, pageUrl).sku).split('-');
  return Boolean(requestedOptionId && shownOptionId) && requestedOptionId !== shownOptionId;
}

export function parseCoupangProduct($, pageUrl) {
  const structured = parseSchemaOrgProduct($, pageUrl);
  if (!structured || showsOtherOption($, pageUrl)) return null;
  if (!structured.inStock) return structured;

  // The page has this element when 와우 members pay less, and JSON-LD may then hold their price.
  const nonMemberPrice = findPrice($('.sales-price-amount').first().text());
  return nonMemberPrice > structured.price ? { ...structured, price: nonMemberPrice } : structured;
}
