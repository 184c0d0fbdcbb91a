import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { watchStrings } from '../../constants/strings/alerts';
import { useSheet } from '../../hooks/useSheet';
import { createThemedStyles } from '../../hooks/useTheme';
import { useProductWatch, useWatchToggle } from '../../hooks/useWatches';
import { buildAlertsTabAction } from '../../navigation/alertLinks';
import { navigationRef } from '../../navigation/navigationRef';
import { playHapticTick } from '../../services/haptics';
import { runAsUser } from '../../services/signInPrompt';
import { showToast } from '../../stores/toastStore';
import { IconButton } from '../controls/IconButton';
import { KeyButton } from '../controls/KeyButton';
import { WatchTargetSheet } from './WatchTargetSheet';

function useWatchControl(product) {
  const navigation = useNavigation();
  const watch = useProductWatch(product.id);
  const [sheetProps, editTarget] = useSheet();
  const [isWatched, setIsWatched] = useWatchToggle({
    productId: product.id,
    isSaved: Boolean(watch),
  });

  // A toast outlives the screen that showed it.
  function editTargetFromToast() {
    if (navigation.isFocused()) editTarget();
    else navigationRef.dispatch(buildAlertsTabAction('watches'));
  }

  function announceChange(savedWatch) {
    const editAction = { label: watchStrings.editTarget, onPress: editTargetFromToast };
    if (savedWatch) showToast(watchStrings.summary(savedWatch.baselinePrice), editAction);
    else showToast(watchStrings.removed);
  }

  function toggleWatch() {
    playHapticTick();
    setIsWatched(!isWatched, {
      onSuccess: announceChange,
      onError: (error) => error.code === 'price_unknown' && editTarget(),
    });
  }

  return {
    isWatched,
    editTarget,
    toggle: () => runAsUser(toggleWatch),
    targetSheetProps: { ...sheetProps, product, baselinePrice: watch?.baselinePrice },
  };
}

function BellButton({ isWatched, onPress }) {
  return (
    <IconButton
      isBoxed
      icon={isWatched ? 'notifications' : 'notifications-outline'}
      color={isWatched ? 'brand' : 'text'}
      label={isWatched ? watchStrings.remove : watchStrings.add}
      onPress={onPress}
    />
  );
}

export function WatchIconButton({ product }) {
  const { isWatched, toggle, targetSheetProps } = useWatchControl(product);

  return (
    <>
      <BellButton isWatched={isWatched} onPress={toggle} />
      <WatchTargetSheet {...targetSheetProps} />
    </>
  );
}

/** The main button of a product. Once the watch is on, it edits the target beside a bell. */
export function WatchKeyButton({ product }) {
  const styles = useStyles();
  const { isWatched, toggle, editTarget, targetSheetProps } = useWatchControl(product);
  const target = targetSheetProps.baselinePrice ?? product.currentLowest;

  return (
    <View style={styles.buttons}>
      {isWatched ? (
        <>
          <BellButton isWatched onPress={toggle} />
          <KeyButton
            variant="secondary"
            icon="create-outline"
            label={target ? watchStrings.targetPrice(target) : watchStrings.editTarget}
            onPress={editTarget}
            style={styles.mainButton}
          />
        </>
      ) : (
        <KeyButton
          icon="notifications"
          label={watchStrings.add}
          onPress={toggle}
          style={styles.mainButton}
        />
      )}
      <WatchTargetSheet {...targetSheetProps} />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  mainButton: { flex: 1 },
}));
