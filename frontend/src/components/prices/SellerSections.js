import { formatShipping } from '@salgak/common/dealText';
import { formatNumber, formatWon } from '@salgak/common/money';
import { dealStrings } from '../../constants/strings/deals';
import { priceStrings } from '../../constants/strings/prices';
import { useAge } from '../../hooks/useAge';
import { useOpenLink } from '../../hooks/useOpenLink';
import { formatDayAndTime } from '../../utils/formatDay';
import { joinWithDots } from '../../utils/joinText';
import { Badge } from '../base/Badge';
import { ExpandableSection } from '../layout/ExpandableSection';
import { ListRow } from '../layout/ListRow';
import { RowPrice } from './RowPrice';

function describeShipping(seller) {
  const { price, shippingFee } = seller;
  if (price === null) return null;
  if (shippingFee > 0) {
    return priceStrings.priceWithShipping(formatNumber(price), formatNumber(shippingFee));
  }
  return formatShipping(seller) ?? dealStrings.unknownShipping;
}

function SellerRow({ seller }) {
  const openLink = useOpenLink();
  const age = useAge(seller.checkedAt);
  const mallName = seller.mallName ?? priceStrings.unknownMall;
  const origin =
    seller.origin === 'deal'
      ? [priceStrings.fromPost(seller.sourceName), age]
      : [priceStrings.checkedAt(formatDayAndTime(seller.checkedAt))];

  return (
    <ListRow
      testID="seller"
      title={mallName}
      badge={seller.isLowest && <Badge tone="low" label={priceStrings.lowestSeller} />}
      subtitle={joinWithDots([seller.priceNote, ...origin])}
      trailing={
        <RowPrice
          price={seller.price === null ? priceStrings.unknownPrice : formatWon(seller.totalPrice)}
          note={describeShipping(seller)}
          isExcluded={Boolean(seller.priceExclusion)}
        />
      }
      onPress={() => openLink(seller.url, mallName)}
    />
  );
}

const renderSeller = (seller) => <SellerRow key={seller.id} seller={seller} />;

export function SellerSections({ sellers, olderOffers }) {
  return (
    <>
      <ExpandableSection
        title={priceStrings.sellers}
        note={sellers.length > 0 && priceStrings.includesShipping}
        collapsedCount={5}
      >
        {sellers.map(renderSeller)}
        {sellers.length === 0 && (
          <ListRow icon="storefront-outline" title={priceStrings.noSellers} titleColor="muted" />
        )}
      </ExpandableSection>
      <ExpandableSection title={priceStrings.olderOffers} collapsedCount={2}>
        {olderOffers.map(renderSeller)}
      </ExpandableSection>
    </>
  );
}
