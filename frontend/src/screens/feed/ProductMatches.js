import { useNavigation } from '@react-navigation/native';
import { formatWon } from '@salgak/common/money';
import { useState } from 'react';
import { Picture } from '../../components/art/Picture';
import { TextButton } from '../../components/controls/TextButton';
import { ListRow } from '../../components/layout/ListRow';
import { Section } from '../../components/layout/Section';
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
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleProducts = isExpanded ? products : products.slice(0, COLLAPSED_PRODUCT_COUNT);
  const extraCount = products.length - COLLAPSED_PRODUCT_COUNT;

  return (
    <Section
      title={searchStrings.trackedProducts}
      action={
        extraCount > 0 && (
          <TextButton
            label={
              isExpanded ? searchStrings.fewerProducts : searchStrings.moreProducts(extraCount)
            }
            trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )
      }
    >
      {visibleProducts.map((product) => (
        <ListRow
          key={product.id}
          testID="product-match"
          leading={
            <Picture
              uri={product.imageUrl}
              category={product.category}
              name={product.name}
              size={44}
            />
          }
          title={product.name}
          subtitle={describePrices(product)}
          onPress={() => navigation.navigate('ProductPrice', { id: product.id })}
        />
      ))}
    </Section>
  );
}
