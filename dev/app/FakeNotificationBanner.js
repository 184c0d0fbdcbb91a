import { BrandMark } from '@salgak/frontend/src/components/art/BrandMark';
import { AppText } from '@salgak/frontend/src/components/base/AppText';
import { IconButton } from '@salgak/frontend/src/components/controls/IconButton';
import { createThemedStyles } from '@salgak/frontend/src/hooks/useTheme';
import Constants from 'expo-constants';
import { useEffect, useState } from 'react';
import { Pressable, View } from 'react-native';

/** Draws the notification that a phone would. It stays until tapped, as in a notification tray. */
export function FakeNotificationBanner({ pushGateway }) {
  const styles = useStyles();
  const [push, setPush] = useState(null);
  useEffect(() => pushGateway.onReceive(setPush), [pushGateway]);

  function openPush() {
    setPush(null);
    pushGateway.open(push);
  }

  if (!push) return null;
  return (
    <View role="alert" style={styles.banner}>
      <Pressable role="button" testID="notification" onPress={openPush} style={styles.content}>
        <BrandMark size={40} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {push.title}
          </AppText>
          <AppText variant="bodySmall" numberOfLines={4}>
            {push.body}
          </AppText>
        </View>
      </Pressable>
      <IconButton icon="close" size={18} label="알림 지우기" onPress={() => setPush(null)} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, shadows }) => ({
  banner: {
    position: 'absolute',
    top: Constants.statusBarHeight + spacing.sm,
    right: spacing.sm,
    left: spacing.sm,
    flexDirection: 'row',
    marginHorizontal: 'auto',
    maxWidth: 420,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
  texts: { flex: 1 },
}));
