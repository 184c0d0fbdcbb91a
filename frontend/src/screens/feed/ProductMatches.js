import { useNavigation } from '@react-navigation/native';
import { formatWon } from '@salgak/common/money';
import { Picture } from '../../components/art/Picture';
import { ExpandableSection } from '../../components/layout/ExpandableSection';
import { ListRow } from '../../components/layout/ListRow';
import { searchStrings } from '../../constants/strings/search';
import { joinWithDots } from '../../utils/joinText';

const COLLAPSED_PRODUCT_COUNT = 2;

function describePrices({ currentLowest, lowestEver }) {
  return joinWithDots([
    currentLowest && searchStrings.currentLowest(formatWon(currentLowest)),
    lowestEver && searchStrings.lowestEver(formatWon(lowestEver)),
  ]);
}

export function ProductMatches({ products }) {
  const navigation = useNavigation();

  return (
    <ExpandableSection
      title={searchStrings.trackedProducts}
      collapsedCount={COLLAPSED_PRODUCT_COUNT}
    >
      {products.map((product) => (
        <ListRow
          key={product.id}
          leading={<Picture item={product} size={44} />}
          title={product.name}
          subtitle={describePrices(product)}
          onPress={() => navigation.navigate('ProductPrice', { id: product.id })}
        />
      ))}
    </ExpandableSection>
  );
}
