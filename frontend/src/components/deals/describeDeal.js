import { formatDealPrice, formatShipping } from '@salgak/common/dealText';
import { dealStrings } from '../../constants/strings/deals';
import { formatUnitPrice } from '../../utils/formatPrice';
import { joinWithCommas, joinWithDots } from '../../utils/joinText';

const preventLineBreaks = (text) => text?.replaceAll(' ', '\u00A0');

export function formatSource({ source, crossPostCount }) {
  return crossPostCount > 0 ? dealStrings.crossPosts(source.name, crossPostCount) : source.name;
}

/** Returns the texts of a deal's card. Without a price, the price note takes the price's place. */
export function describeDeal(deal, age) {
  const exactPrice = formatDealPrice(deal);
  const price = exactPrice ?? deal.priceNote ?? dealStrings.seePostForPrice;
  const details = [
    exactPrice && deal.priceNote,
    formatShipping(deal),
    formatUnitPrice(deal.unitPrice),
  ];
  const origin = [formatSource(deal), age];
  const badges =
    deal.status === 'ended'
      ? [dealStrings.ended]
      : [dealStrings.lowBadges[deal.lowBadge], dealStrings.verdicts[deal.verdictLevel]];

  return {
    price,
    hasAmount: exactPrice !== null || /\d/.test(price),
    details: joinWithDots(details.map(preventLineBreaks)),
    origin: joinWithDots(origin),
    accessibilityLabel: joinWithCommas([
      deal.name,
      price,
      ...badges,
      deal.isUsed && dealStrings.used,
      ...details,
      deal.mallName,
      ...origin,
      dealStrings.upvotes(deal.upvotes),
      dealStrings.comments(deal.sourceComments),
    ]),
  };
}
