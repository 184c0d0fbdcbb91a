import { setStringAsync } from 'expo-clipboard';
import { View } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { Badge } from '../../components/base/Badge';
import { Icon } from '../../components/base/Icon';
import { TextButton } from '../../components/controls/TextButton';
import { Card } from '../../components/layout/Card';
import { codeStrings } from '../../constants/strings/codes';
import { useFontScale } from '../../hooks/useFontScale';
import { useOpenLink } from '../../hooks/useOpenLink';
import { createThemedStyles } from '../../hooks/useTheme';
import { playHapticTick } from '../../services/haptics';
import { showToast } from '../../stores/toastStore';
import { formatDay, isToday } from '../../utils/formatDay';

const SITE_LINK_WIDTH = 92;

function CodeTicket({ code }) {
  const styles = useStyles();
  const color = code.valid ? 'brand' : 'muted';

  return (
    <View style={[styles.ticket, !code.valid && styles.expiredTicket]}>
      <AppText variant="button" color={color} style={styles.code}>
        {code.code}
      </AppText>
      {code.valid && <Icon name="copy-outline" size={16} color={color} />}
      <AppText variant="label" color={color}>
        {code.valid ? codeStrings.copy : codeStrings.expired}
      </AppText>
    </View>
  );
}

function CodeDates({ code }) {
  const styles = useStyles();

  return (
    <>
      <AppText variant="caption" color="muted">
        {code.expiresAt ? codeStrings.expiresOn(formatDay(code.expiresAt)) : codeStrings.noExpiry}
      </AppText>
      <AppText variant="caption" color="muted" style={styles.checkedOn}>
        {codeStrings.checkedOn(formatDay(code.lastCheckedAt), code.source.name)}
      </AppText>
    </>
  );
}

export function CodeCard({ code }) {
  const styles = useStyles();
  const fontScale = useFontScale();
  const openLink = useOpenLink();
  const siteAction = code.siteUrl && {
    label: codeStrings.openSite,
    onPress: () => openLink(code.siteUrl, code.site),
  };

  async function copyCode() {
    playHapticTick();
    const isCopied = await setStringAsync(code.code);
    showToast(isCopied ? codeStrings.copied(code.code) : codeStrings.copyFailed, siteAction);
  }

  // The link is the card's sibling, because a screen reader cannot reach a button inside a button.
  return (
    <View>
      <Card
        testID="code-card"
        footer={<CodeDates code={code} />}
        onPress={code.valid ? copyCode : undefined}
        contentStyle={styles.content}
      >
        <View style={[styles.siteLine, { marginRight: SITE_LINK_WIDTH * fontScale }]}>
          <AppText variant="label" color="muted">
            {code.site}
          </AppText>
          {code.valid && isToday(code.expiresAt) && (
            <Badge tone="wait" label={codeStrings.expiresToday} />
          )}
        </View>
        <AppText variant="subtitle" color={code.valid ? 'text' : 'muted'}>
          {code.benefit}
        </AppText>
        <CodeTicket code={code} />
      </Card>
      {siteAction ? (
        <TextButton
          {...siteAction}
          aria-label={`${code.site} ${siteAction.label}`}
          trailingIcon="open-outline"
          style={styles.siteLink}
        />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  content: { gap: spacing.xs },
  siteLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  siteLink: { position: 'absolute', top: spacing.xs, right: spacing.lg },
  ticket: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 46,
    marginTop: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.brand,
    backgroundColor: colors.brandTint,
  },
  expiredTicket: { borderColor: colors.control, backgroundColor: colors.strip },
  code: { flex: 1, letterSpacing: 1 },
  checkedOn: { flex: 1, textAlign: 'right' },
}));
