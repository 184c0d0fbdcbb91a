import { getMetaContent } from '../pages/pageData.js';
import { parseSchemaOrgProduct } from '../schemaOrg/parseSchemaOrgProduct.js';
import { parseShippingFee } from '../shipping.js';
import { findPrice, parsePrice } from '../won.js';

const COUPON_PRICE_SELECTOR = '.price_innerwrap-coupon, .price_coupon';
const SOLD_OUT_IN_SCRIPT =
  /IsOutOfStock["']? ?[:=] ?["']?true|"availability" ?: ?"[\w:/.]*OutOfStock/i;

function parseOptions($, basePrice) {
  return $('#optOrderSel_0 a[data-optionprice]')
    .toArray()
    .map((link) => ({
      name: link.attribs['data-optionvalue1'],
      price: basePrice && parsePrice(basePrice + Number(link.attribs['data-optionprice'])),
      inStock: !$(link).text().includes('품절'),
    }));
}

function findShippingText($, summary) {
  const texts = summary
    .find('.delivery .txt_emp, .text__branch')
    .map((_, label) => $(label).text());
  return texts.toArray().find((text) => /배송비|무료/.test(text)) ?? '';
}

/** Parses a product page of G마켓 or 옥션, which share one platform. */
export function parseGmarketProduct($, pageUrl) {
  const heading = $('h1.itemtit').first();
  if (heading.length === 0) return parseSchemaOrgProduct($, pageUrl);

  // Suggestions reuse the price classes, so only the block around the heading is searched.
  const topInfo = heading.closest('.item-topinfo');
  const summary = topInfo.length > 0 ? topInfo : heading.parent();
  const priceElement = summary
    .find('.price_real')
    .filter((_, element) => $(element).closest(COUPON_PRICE_SELECTOR).length === 0)
    .first();
  const price = findPrice(priceElement.text());

  return {
    name: heading.text(),
    price,
    shippingFee: parseShippingFee(findShippingText($, summary), price),
    inStock:
      !priceElement.hasClass('text__soldout') && !SOLD_OUT_IN_SCRIPT.test($('script').text()),
    imageUrl: getMetaContent($, 'og:image'),
    options: parseOptions($, price),
  };
}
