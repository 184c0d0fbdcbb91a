import { CATEGORIES } from '@salgak/common/deals';
import { View } from 'react-native';
import { Chip } from '../../components/controls/Chip';
import { ContentColumn } from '../../components/layout/ContentColumn';
import { dealStrings } from '../../constants/strings/deals';
import { filterStrings } from '../../constants/strings/feed';
import { useSheet } from '../../hooks/useSheet';
import { createThemedStyles } from '../../hooks/useTheme';
import { setFeedFilters, useFeedFilterStore } from '../../stores/feedFilterStore';
import { joinWithCommas } from '../../utils/joinText';
import { ChipRow } from './ChipRow';
import { MallSheet } from './MallSheet';

export function FilterBar() {
  const styles = useStyles();
  const filters = useFeedFilterStore();
  const [sheetProps, openSheet] = useSheet();
  const mallSummary = filterStrings.selectedMalls(filters.malls);

  return (
    <ContentColumn style={styles.bar}>
      <ChipRow>
        <Chip
          label={mallSummary ?? filterStrings.malls}
          aria-label={joinWithCommas([filterStrings.mallSheetTitle, mallSummary])}
          trailingIcon="chevron-down"
          isSelected={filters.malls.length > 0}
          onPress={openSheet}
        />
        <View role="radiogroup" aria-label={filterStrings.category} style={styles.categories}>
          {[null, ...CATEGORIES].map((category) => (
            <Chip
              key={category}
              role="radio"
              label={category ? dealStrings.categories[category] : filterStrings.allCategories}
              isSelected={category === filters.category}
              onPress={() => setFeedFilters({ category })}
            />
          ))}
        </View>
      </ChipRow>
      <MallSheet {...sheetProps} />
    </ContentColumn>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  bar: { paddingTop: spacing.sm, paddingBottom: 2 },
  categories: { flexDirection: 'row', gap: 6 },
}));
