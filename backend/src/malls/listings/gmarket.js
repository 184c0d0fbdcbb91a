import { findNextPageProps, toObjectList } from '../pages/pageData.js';
import { parseShippingFee } from '../shipping.js';
import { parsePrice } from '../won.js';

/** Other price types are rentals and phone plans, whose price is a monthly fee. */
function hasPurchasePrice(item) {
  return item.isPriceExpose !== false && (item.itemPriceType ?? 'Normal') === 'Normal';
}

function parseItem(item) {
  // `price` is the list price.
  const price = parsePrice(item.discountPrice);
  return {
    url: `https://item.gmarket.co.kr/Item?goodscode=${item.goodsCode ?? ''}`,
    name: item.goodsName,
    price,
    shippingFee: parseShippingFee(String(item.deliveryText), price),
    isFromPrice: item.isStartPrice,
    imageUrl: item.imageUrl,
  };
}

export function parseGmarketListing($) {
  const items = toObjectList(findNextPageProps($)?.serverData?.home?.itemData);
  return items.filter(hasPurchasePrice).map(parseItem);
}
