import { formatDealPrice, formatShipping } from '@salgak/common/dealText';
import { toKoreanDay } from '@salgak/common/koreanTime';
import { formatWon } from '@salgak/common/money';
import { priceStrings } from '../../constants/strings/prices';
import { useOpenLink } from '../../hooks/useOpenLink';
import { formatDay } from '../../utils/formatDay';
import { joinWithDots } from '../../utils/joinText';
import { formatSource } from '../deals/describeDeal';
import { ExpandableSection } from '../layout/ExpandableSection';
import { ListRow } from '../layout/ListRow';
import { RowPrice } from './RowPrice';

function describeDifference(difference, isComparedWithEndedDeal) {
  if (difference === null) return null;
  if (difference === 0) return priceStrings.samePrice;
  const signedPrice = `${difference > 0 ? '+' : '−'}${formatWon(Math.abs(difference))}`;
  return isComparedWithEndedDeal
    ? priceStrings.differenceFromDeal(signedPrice)
    : priceStrings.difference(signedPrice);
}

function describePost(deal) {
  return joinWithDots([
    formatDay(toKoreanDay(deal.postedAt)),
    formatSource(deal),
    deal.priceNote,
    deal.shippingFee > 0 && formatShipping(deal),
  ]);
}

/** Lists a product's deals. Each row opens its community post. */
export function PastDealSection({ title, deals, isComparedWithEndedDeal }) {
  const openLink = useOpenLink();

  return (
    <ExpandableSection title={title} collapsedCount={4}>
      {deals.map((deal) => (
        <ListRow
          key={deal.dealId}
          testID="past-deal"
          title={deal.mallName ?? priceStrings.unknownMall}
          subtitle={describePost(deal)}
          trailing={
            <RowPrice
              price={formatDealPrice(deal) ?? priceStrings.unknownPrice}
              note={describeDifference(deal.difference, isComparedWithEndedDeal)}
              noteColor={deal.difference < 0 ? 'low' : 'muted'}
              isExcluded={Boolean(deal.priceExclusion)}
            />
          }
          onPress={() => openLink(deal.url, deal.source.name)}
        />
      ))}
    </ExpandableSection>
  );
}
