import { findNextPageProps, toObjectList } from '../pages/pageData.js';
import { isSsgBundleUrl } from '../products/ssg.js';
import { parsePrice } from '../won.js';

function parseItem(item) {
  const url = item.itemUrl || `https://www.ssg.com/item/itemView.ssg?itemId=${item.itemId ?? ''}`;
  return {
    url: String(url),
    name: item.itemName ?? item.itemNm,
    // `strikeOutPrice` is the list price.
    price: parsePrice(item.finalPrice),
    isFromPrice: isSsgBundleUrl(url),
    imageUrl: item.itemImgUrl,
  };
}

export function parseSsgListing($) {
  return toObjectList(findNextPageProps($)?.dehydratedState?.queries)
    .flatMap((query) => toObjectList(query.state?.data?.pages))
    .flatMap((page) => toObjectList(page.areaList))
    .flatMap((area) => toObjectList(area.itemList))
    .map(parseItem);
}
