import { useRef } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { KeyButton } from '../../components/controls/KeyButton';
import { Sheet } from '../../components/overlays/Sheet';
import { dealDetailStrings } from '../../constants/strings/dealDetail';
import { useServices } from '../../hooks/useServices';
import { useSheet } from '../../hooks/useSheet';
import { createThemedStyles } from '../../hooks/useTheme';
import { showToast } from '../../stores/toastStore';
import { buildShareText } from './buildShareText';
import { ShareCard } from './ShareCard';

export function ShareButton({ deal, verdict }) {
  const styles = useStyles();
  const { shareSheet } = useServices();
  const cardRef = useRef(null);
  const [sheetProps, openSheet] = useSheet();
  // A verdict on another seller's price would mislead beside this deal's price.
  const dealVerdict = verdict?.basis === 'deal' ? verdict : null;

  const showFailure = () => showToast(dealDetailStrings.shareFailed);
  const shareImage = () => shareSheet.shareView(cardRef).then(sheetProps.onClose, showFailure);
  const shareText = () =>
    shareSheet.shareText(buildShareText(deal, dealVerdict)).then(sheetProps.onClose, showFailure);

  return (
    <>
      <IconButton
        icon="share-outline"
        label={dealDetailStrings.share}
        color="onBand"
        onPress={openSheet}
      />
      <Sheet {...sheetProps} title={dealDetailStrings.share}>
        <ShareCard ref={cardRef} deal={deal} verdict={dealVerdict} />
        <View style={styles.buttons}>
          <KeyButton
            icon="image-outline"
            label={dealDetailStrings.shareImage}
            variant="secondary"
            onPress={shareImage}
            style={styles.button}
          />
          <KeyButton
            icon="link-outline"
            label={dealDetailStrings.shareText}
            onPress={shareText}
            style={styles.button}
          />
        </View>
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
}));
