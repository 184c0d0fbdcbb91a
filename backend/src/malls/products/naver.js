import { compact } from 'es-toolkit';
import { findScriptValue, toObjectList } from '../pages/pageData.js';
import { parsePrice } from '../won.js';

function findShippingFee(delivery, price) {
  if (delivery?.deliveryFeeType === 'FREE') return 0;
  if (delivery?.deliveryFeeType !== 'CONDITIONAL_FREE') return parsePrice(delivery?.baseFee);

  const freeThreshold = parsePrice(delivery.freeConditionalAmount);
  if (freeThreshold === null) return null;
  return price >= freeThreshold ? 0 : parsePrice(delivery.baseFee);
}

function parseOptions(product, basePrice) {
  return toObjectList(product.optionCombinations).map((option) => ({
    name: compact([option.optionName1, option.optionName2, option.optionName3]).join(' '),
    price: basePrice && parsePrice(basePrice + Number(option.price ?? 0)),
    inStock: option.stockQuantity !== 0,
  }));
}

/** Parses a product page of 스마트스토어 or 브랜드스토어. */
export function parseNaverProduct($) {
  // The state's `product` node is a placeholder with a price of 0.
  const detail = findScriptValue($, '__PRELOADED_STATE__')?.simpleProductForDetailPage;
  const product = detail?.A ?? detail;
  if (!product?.productStatusType) return null;

  // `salePrice` is the list price.
  const price = parsePrice(product.benefitsView?.discountedSalePrice);
  return {
    name: product.name,
    price,
    shippingFee: findShippingFee(product.productDeliveryInfo, price),
    inStock: product.productStatusType === 'SALE' && product.stockQuantity !== 0,
    isUsed: product.saleType === 'OLD',
    imageUrl: product.representativeImageUrl,
    options: parseOptions(product, price),
  };
}
