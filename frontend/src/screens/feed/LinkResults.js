import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { QueryView } from '../../components/states/QueryView';
import { StateView } from '../../components/states/StateView';
import { feedStrings } from '../../constants/strings/feed';
import { searchStrings } from '../../constants/strings/search';
import { useProductSearch } from '../../hooks/useProductSearch';
import { ProductMatches } from './ProductMatches';

/** Opens the product of a pasted mall `link`, or lists them when the page sells several. */
export function LinkResults({ link, onClear }) {
  const navigation = useNavigation();
  const query = useProductSearch(link);
  const onlyProductId = query.data?.length === 1 ? query.data[0].id : null;

  useEffect(() => {
    if (onlyProductId && navigation.isFocused())
      navigation.navigate('ProductPrice', { id: onlyProductId });
  }, [navigation, onlyProductId]);

  return (
    <ScrollContent>
      <QueryView query={query}>
        {(products) =>
          products.length > 0 ? (
            <ProductMatches products={products} />
          ) : (
            <StateView
              illustration="chart"
              title={searchStrings.unknownLinkTitle}
              message={searchStrings.unknownLinkMessage}
              action={{ label: feedStrings.browseAll, onPress: onClear }}
            />
          )
        }
      </QueryView>
    </ScrollContent>
  );
}
