import { View } from 'react-native';
import { DealKeywordButton } from '../../components/alerts/DealKeywordButton';
import { WatchIconButton } from '../../components/alerts/WatchButtons';
import { CommentEditor } from '../../components/comments/CommentEditor';
import { IconButton } from '../../components/controls/IconButton';
import { KeyButton } from '../../components/controls/KeyButton';
import { FooterBar } from '../../components/layout/FooterBar';
import { PriceNotice } from '../../components/prices/PriceNotice';
import { WishButton } from '../../components/wishes/WishButton';
import { dealDetailStrings } from '../../constants/strings/dealDetail';
import { useOpenLink } from '../../hooks/useOpenLink';
import { createThemedStyles } from '../../hooks/useTheme';
import { useCommentEditorStore } from '../../stores/commentEditorStore';

/** Without `outboundUrl`, the main button opens the community post, where the link can be found. */
function DealButtons({ deal, product, outboundUrl }) {
  const styles = useStyles();
  const openLink = useOpenLink();
  const link = outboundUrl
    ? { label: dealDetailStrings.openMall(deal.mallName), url: outboundUrl, title: deal.mallName }
    : { label: dealDetailStrings.openPost, url: deal.url, title: deal.source.name };

  return (
    <View style={styles.buttons}>
      <WishButton isBoxed kind="deal" id={deal.id} />
      {deal.productId ? (
        <WatchIconButton product={product ?? { id: deal.productId, name: deal.name }} />
      ) : (
        <DealKeywordButton isBoxed deal={deal} Button={IconButton} />
      )}
      <KeyButton
        label={link.label}
        onPress={() => openLink(link.url, link.title)}
        style={styles.mainButton}
      />
    </View>
  );
}

/** `product` and `outboundUrl` are undefined while only the deal's card is known. */
export function DealFooter({ deal, product, outboundUrl }) {
  const editor = useCommentEditorStore((state) => state.editor);

  return (
    <FooterBar>
      <PriceNotice />
      {editor?.dealId === deal.id ? (
        <CommentEditor key={editor.comment?.id} dealId={deal.id} comment={editor.comment} />
      ) : (
        <DealButtons deal={deal} product={product} outboundUrl={outboundUrl} />
      )}
    </FooterBar>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  mainButton: { flex: 1 },
}));
