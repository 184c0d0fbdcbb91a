import { useNavigation } from '@react-navigation/native';
import { formatDealPrice } from '@salgak/common/dealText';
import { priceStrings } from '../../constants/strings/prices';
import { formatDay } from '../../utils/formatDay';
import { formatUnitPrice } from '../../utils/formatPrice';
import { ExpandableSection } from '../layout/ExpandableSection';
import { ListRow } from '../layout/ListRow';
import { RowPrice } from './RowPrice';

function describePriceDay({ price, priceDay }) {
  if (price === null) return null;
  return priceDay ? priceStrings.priceOfDay(formatDay(priceDay)) : priceStrings.currentLowest;
}

export function OtherPackSection({ otherPacks }) {
  const navigation = useNavigation();

  return (
    <ExpandableSection title={priceStrings.otherPacks} collapsedCount={3}>
      {otherPacks.map((product) => (
        <ListRow
          key={product.id}
          testID="other-pack"
          title={product.name}
          subtitle={describePriceDay(product)}
          trailing={
            <RowPrice
              price={formatDealPrice(product) ?? priceStrings.unknownPrice}
              note={formatUnitPrice(product.unitPrice)}
            />
          }
          onPress={() => navigation.push('ProductPrice', { id: product.id })}
        />
      ))}
    </ExpandableSection>
  );
}
