import { prependBrand } from '../mallItem.js';
import { findNextPageProps, toObjectList } from '../pages/pageData.js';
import { parsePrice } from '../won.js';

const FEED_QUERY_KEYS = ['today-deal-feed', 'special-today-deal-feed'];

function parseItem(item) {
  return {
    url: `https://store.ohou.se/goods/${item.id}`,
    name: prependBrand(item.brand?.name, item.name),
    // The slot's `bestDiscountPrice` needs a coupon or a particular card.
    price: parsePrice(item.price?.representativeSellingPrice ?? item.price?.sellingPrice),
    shippingFee: item.badgeProperties?.isFreeDelivery === true ? 0 : null,
    inStock: item.isSoldOut !== true,
    imageUrl: item.imageUrl,
  };
}

/** Parses 오늘의집's deals of the day. */
export function parseOhouseListing($) {
  return toObjectList(findNextPageProps($)?.dehydratedState?.queries)
    .filter((query) => FEED_QUERY_KEYS.includes(query.queryKey?.[0]))
    .flatMap((query) => toObjectList(query.state?.data?.todayDealFeed?.slots))
    .flatMap((slot) => toObjectList(slot.deal ?? slot.goods))
    .map(parseItem);
}
