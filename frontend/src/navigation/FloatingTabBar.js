import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { AppText } from '../components/base/AppText';
import { Icon } from '../components/base/Icon';
import { Touchable } from '../components/controls/Touchable';
import { createThemedStyles, useTheme } from '../hooks/useTheme';

const MAX_LABEL_SCALE = 1.2;

/** Fades out the content that scrolls past the bar, which would show as clipped text below it. */
function PageFade() {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="pageFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.page} stopOpacity={0} />
            <Stop offset="0.7" stopColor={colors.page} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#pageFade)" />
      </Svg>
    </View>
  );
}

function TabButton({ title, icon, isActive, onPress }) {
  const styles = useStyles();

  return (
    <Touchable
      role="tab"
      aria-label={title}
      aria-selected={isActive}
      onPress={onPress}
      style={[styles.tab, isActive && styles.activeTab]}
    >
      <Icon name={isActive ? icon : `${icon}-outline`} size={22} color="onBand" />
      <AppText
        variant={isActive ? 'microStrong' : 'micro'}
        color="onBand"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

export function FloatingTabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  function selectTab(route, isActive) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isActive && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View
      role="navigation"
      onLayout={(event) => reportHeight(event.nativeEvent.layout.height)}
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
    >
      <PageFade />
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            {...descriptors[route.key].options}
            isActive={index === state.index}
            onPress={() => selectTab(route, index === state.index)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes, shadows }) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: sizes.contentWidth - 2 * spacing.md,
    minHeight: sizes.tabBar,
    padding: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.band,
    boxShadow: shadows.floating,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  activeTab: { backgroundColor: colors.frost, borderColor: colors.frostBorder },
}));
