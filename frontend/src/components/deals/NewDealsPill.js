import { MAX_NEW_DEAL_COUNT } from '@salgak/common/deals';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { feedStrings } from '../../constants/strings/feed';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useNewDealCount } from '../../hooks/useFeed';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Touchable } from '../controls/Touchable';

/** Floats over the foot of the list, where its arrival moves no card and covers no filter. */
export function NewDealsPill({ feed, onPress }) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const count = useNewDealCount(feed);
  const label =
    count < MAX_NEW_DEAL_COUNT ? feedStrings.newDeals(count) : feedStrings.manyNewDeals(count);

  return (
    <View aria-live="polite" style={[styles.anchor, { bottom: bottomInset }]}>
      {count > 0 && (
        <Animated.View entering={FadeInDown}>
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
  anchor: { position: 'absolute', alignSelf: 'center', marginBottom: spacing.sm },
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
