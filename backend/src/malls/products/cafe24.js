import { findScriptValue, getMetaContent, parseLiteral, toObjectList } from '../pages/pageData.js';
import { parseSchemaOrgProduct } from '../schemaOrg/parseSchemaOrgProduct.js';
import { parseShippingFee } from '../shipping.js';
import { findPrice, parsePrice } from '../won.js';

function isOptionInStock(option) {
  const isStockEnforced = option.use_stock === true && option.use_soldout === 'T';
  return option.is_selling !== 'F' && !(isStockEnforced && option.stock_number <= 0);
}

function parseStockOptions($) {
  // The variable is a string that holds JSON.
  const optionsByCode = parseLiteral(findScriptValue($, 'option_stock_data') ?? '') ?? {};
  return toObjectList(Object.values(optionsByCode))
    .filter((option) => option.is_display !== 'F')
    .map((option) => ({
      name: option.option_value,
      price: parsePrice(option.option_price),
      inStock: isOptionInStock(option),
    }));
}

/**
 * Options are priced before a timed discount. The page does not say whether that is an amount or
 * a rate, so the discounted price is known only for the options at the regular price.
 */
function applyDiscount(options, { regularPrice, price }) {
  if (price === regularPrice) return options;
  return options.map((option) => ({
    ...option,
    price: option.price === regularPrice ? price : null,
  }));
}

function findPrices($, structured) {
  const metaPrice = parsePrice(getMetaContent($, 'product:sale_price:amount'));
  const regularPrice =
    findPrice($('#span_product_price_text').first().text()) ?? structured?.price ?? metaPrice;
  const discountedPrice = findPrice($('#span_product_price_sale').first().text());
  return { regularPrice, price: discountedPrice ?? metaPrice ?? regularPrice };
}

export function parseCafe24Product($, pageUrl) {
  if ((getMetaContent($, 'product:sale_price:currency') ?? 'KRW') !== 'KRW') return null;

  const structured = parseSchemaOrgProduct($, pageUrl);
  const prices = findPrices($, structured);
  const stockOptions = parseStockOptions($);
  const options = stockOptions.length > 0 ? stockOptions : (structured?.options ?? []);
  const isSoldOut =
    findScriptValue($, 'is_soldout_icon') === 'T' ||
    structured?.inStock === false ||
    (options.length > 0 && options.every((option) => !option.inStock));
  const shippingFee = parseShippingFee($('.delv_price_B').first().text(), prices.price);

  return {
    ...structured,
    name: structured?.name ?? findScriptValue($, 'product_name') ?? getMetaContent($, 'og:title'),
    price: prices.price,
    shippingFee: shippingFee ?? structured?.shippingFee,
    inStock: !isSoldOut,
    imageUrl: structured?.imageUrl ?? getMetaContent($, 'og:image'),
    options: applyDiscount(options, prices),
  };
}
