import { View } from 'react-native';
import { KeywordAlertButton } from '../../components/alerts/KeywordAlertButton';
import { AppText } from '../../components/base/AppText';
import { searchStrings } from '../../constants/strings/search';
import { useProductSearch } from '../../hooks/useProductSearch';
import { createThemedStyles } from '../../hooks/useTheme';
import { ProductMatches } from './ProductMatches';

/** Heads the deals that match `query` with the tracked products that match it too. */
export function SearchSummary({ query }) {
  const styles = useStyles();
  const { data: products = [] } = useProductSearch(query);

  return (
    <View style={styles.summary}>
      <ProductMatches products={products} />
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          aria-level={2}
          variant="bodyStrong"
          numberOfLines={2}
          style={styles.title}
        >
          {searchStrings.results(query)}
        </AppText>
        <KeywordAlertButton query={query} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, sizes }) => ({
  summary: { gap: spacing.sm, marginBottom: -spacing.sm },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  title: { flex: 1, paddingLeft: spacing.xs },
}));
