import { MAX_NEW_DEAL_COUNT } from '@salgak/common/deals';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { feedStrings } from '../../constants/strings/feed';
import { useNewDealCount } from '../../hooks/useFeed';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Touchable } from '../controls/Touchable';

/** Floats above the list, so that its arrival moves no card. */
export function NewDealsPill({ feed, onPress }) {
  const styles = useStyles();
  const count = useNewDealCount(feed);
  const label =
    count < MAX_NEW_DEAL_COUNT ? feedStrings.newDeals(count) : feedStrings.manyNewDeals(count);

  return (
    <View aria-live="polite" style={styles.anchor}>
      {count > 0 && (
        <Animated.View entering={FadeInUp}>
          <Touchable aria-label={label} onPress={onPress} style={styles.pill}>
            <Icon name="arrow-up" size={16} color="onInverse" />
            <AppText variant="label" color="onInverse">
              {label}
            </AppText>
          </Touchable>
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes, shadows }) => ({
  anchor: { position: 'absolute', top: spacing.xs, alignSelf: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.inverse,
    boxShadow: shadows.floating,
  },
}));
