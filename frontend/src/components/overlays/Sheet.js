import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStrings } from '../../constants/strings/common';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { registerOpenSheet } from '../../stores/sheetStore';
import { AppText } from '../base/AppText';
import { IconButton } from '../controls/IconButton';
import { IsInSheetContext } from '../controls/TextField';
import { SheetBackdrop, SheetBackground, SheetHandle } from './SheetParts';

/** Adapts the imperative `BottomSheetModal` to an `isOpen` prop. Returns props for the modal. */
function useModalControl(isOpen, onClose) {
  const ref = useRef(null);
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) ref.current.present();
    else ref.current.dismiss();
  }, [isOpen]);

  function onDismiss() {
    // Only a swipe or a tap on the backdrop is reported: the owner knows of any other dismissal.
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return { ref, onDismiss };
}

/** A bottom sheet that fits its content, and scrolls when the content is taller than the screen. */
export function Sheet({ isOpen, onClose, title, children }) {
  const styles = useStyles();
  const { spacing, sizes } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  // A sheet is drawn above the navigator, so it would otherwise cover a screen pushed meanwhile.
  const isVisible = useIsFocused() && Boolean(isOpen);
  const modalProps = useModalControl(isVisible, onClose);
  useHardwareBack(isVisible, onClose);
  useAnnouncement(isVisible && title);
  useEffect(() => (isVisible ? registerOpenSheet() : undefined), [isVisible]);

  return (
    <BottomSheetModal
      {...modalProps}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      topInset={insets.top + spacing.xl}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      style={{ marginHorizontal: Math.max(0, (width - sizes.contentWidth) / 2) }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <View style={styles.header}>
            <AppText role="heading" aria-level={2} variant="title" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label={commonStrings.close} color="muted" onPress={onClose} />
          </View>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { gap: spacing.md, paddingHorizontal: 20 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
    marginBottom: -spacing.sm,
  },
  title: { flex: 1 },
}));
