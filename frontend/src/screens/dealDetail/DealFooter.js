import { View } from 'react-native';
import { KeyButton } from '../../components/controls/KeyButton';
import { FooterBar } from '../../components/layout/FooterBar';
import { PriceNotice } from '../../components/prices/PriceNotice';
import { dealDetailStrings } from '../../constants/strings/dealDetail';
import { useOpenLink } from '../../hooks/useOpenLink';
import { createThemedStyles } from '../../hooks/useTheme';

/** Without `outboundUrl`, the main button opens the community post, where the link can be found. */
export function DealFooter({ deal, outboundUrl }) {
  const styles = useStyles();
  const openLink = useOpenLink();
  const link = outboundUrl
    ? { label: dealDetailStrings.openMall(deal.mallName), url: outboundUrl, title: deal.mallName }
    : { label: dealDetailStrings.openPost, url: deal.url, title: deal.source.name };

  return (
    <FooterBar>
      <PriceNotice />
      <View style={styles.buttons}>
        <KeyButton
          label={link.label}
          onPress={() => openLink(link.url, link.title)}
          style={styles.mainButton}
        />
      </View>
    </FooterBar>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  mainButton: { flex: 1 },
}));
