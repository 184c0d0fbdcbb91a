import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { View } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { IconButton } from '../../components/controls/IconButton';
import { Band } from '../../components/layout/Band';
import { commonStrings } from '../../constants/strings/common';
import { feedStrings } from '../../constants/strings/feed';
import { screenTitles } from '../../constants/strings/navigation';
import { useAge } from '../../hooks/useAge';
import { createThemedStyles } from '../../hooks/useTheme';
import { joinWithDots } from '../../utils/joinText';
import { SearchBar } from './SearchBar';

function useSourceStatus(sources) {
  const checkTimes = compact(sources.map((source) => source.lastCheckedAt));
  const age = useAge(checkTimes.sort().at(-1));

  return joinWithDots([
    sources.length > 0 && feedStrings.sourceCount(sources.length),
    age && feedStrings.lastChecked(age),
  ]);
}

export function FeedHeader({ search, sources }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const sourceStatus = useSourceStatus(sources);

  return (
    <Band style={styles.header}>
      <View style={styles.titleLine}>
        <AppText role="heading" aria-level={1} variant="display" color="onBand">
          {commonStrings.appName}
        </AppText>
        <AppText variant="caption" color="onBandMuted" numberOfLines={2} style={styles.status}>
          {sourceStatus}
        </AppText>
        <IconButton
          icon="calculator-outline"
          label={screenTitles.calculator}
          color="onBand"
          onPress={() => navigation.navigate('Calculator')}
        />
      </View>
      <SearchBar search={search} />
    </Band>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { gap: 6, paddingTop: spacing.sm, paddingBottom: spacing.lg },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xs,
    marginRight: -spacing.sm,
  },
  status: { flex: 1 },
}));
