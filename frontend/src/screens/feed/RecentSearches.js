import { View } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { IconButton } from '../../components/controls/IconButton';
import { TextButton } from '../../components/controls/TextButton';
import { ContentColumn } from '../../components/layout/ContentColumn';
import { searchStrings } from '../../constants/strings/search';
import { createThemedStyles } from '../../hooks/useTheme';
import { clearRecentSearches, removeRecentSearch } from '../../stores/recentSearchStore';
import { ChipRow } from './ChipRow';

export function RecentSearches({ queries, onSelect }) {
  const styles = useStyles();

  return (
    <ContentColumn style={styles.panel}>
      <View style={styles.header}>
        <AppText role="heading" aria-level={2} variant="bodyStrong">
          {searchStrings.recent}
        </AppText>
        <TextButton label={searchStrings.clearRecent} color="muted" onPress={clearRecentSearches} />
      </View>
      <ChipRow>
        {queries.map((query) => (
          <View key={query} style={styles.entry}>
            <TextButton
              label={query}
              color="text"
              onPress={() => onSelect(query)}
              style={styles.query}
            />
            <IconButton
              icon="close"
              label={searchStrings.removeRecent(query)}
              size={16}
              color="muted"
              onPress={() => removeRecentSearch(query)}
            />
          </View>
        ))}
      </ChipRow>
    </ContentColumn>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  panel: { paddingBottom: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
  entry: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.card },
  query: { paddingLeft: spacing.lg },
}));
