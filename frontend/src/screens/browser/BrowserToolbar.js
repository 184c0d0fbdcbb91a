import { View } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { Icon } from '../../components/base/Icon';
import { IconButton } from '../../components/controls/IconButton';
import { FooterBar } from '../../components/layout/FooterBar';
import { browserStrings } from '../../constants/strings/browser';
import { commonStrings } from '../../constants/strings/common';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../hooks/useTheme';
import { getDisplayHost } from '../../utils/pageLinks';

/** Always shows the current host, since the links come from strangers' posts. */
export function BrowserToolbar({ url, progress, canGoBack, onGoBack }) {
  const styles = useStyles();
  const { openExternalUrl } = useServices();

  return (
    <FooterBar>
      <View style={styles.toolbar}>
        <IconButton
          icon="chevron-back"
          label={browserStrings.previousPage}
          disabled={!canGoBack}
          onPress={onGoBack}
        />
        <View style={styles.address}>
          {progress < 1 && (
            <View
              role="progressbar"
              aria-label={commonStrings.loading}
              style={[styles.progress, { width: `${progress * 100}%` }]}
            />
          )}
          {url.startsWith('https:') && <Icon name="lock-closed" size={12} color="muted" />}
          <AppText variant="label" numberOfLines={1} ellipsizeMode="head" style={styles.host}>
            {getDisplayHost(url)}
          </AppText>
        </View>
        <IconButton
          icon="open-outline"
          size={22}
          label={browserStrings.openExternally}
          onPress={() => openExternalUrl(url)}
        />
      </View>
    </FooterBar>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  toolbar: { flexDirection: 'row', gap: spacing.xs, marginHorizontal: -spacing.sm },
  address: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.strip,
  },
  progress: { position: 'absolute', bottom: 0, left: 0, height: 3, backgroundColor: colors.brand },
  host: { flexShrink: 1 },
}));
