import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { commonStrings } from '../../constants/strings/common';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../base/AppText';
import { IconButton } from '../controls/IconButton';
import { Band } from './Band';

/** `isModal` shows a close button in place of the back arrow. */
export function StackHeader({ title, actions, isModal }) {
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <Band style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'arrow-back'}
        label={isModal ? commonStrings.close : commonStrings.back}
        color="onBand"
        onPress={() => navigation.goBack()}
      />
      <AppText
        role="heading"
        aria-level={1}
        variant="title"
        color="onBand"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.actions}>{actions}</View>
    </Band>
  );
}

const useStyles = createThemedStyles(({ spacing, sizes }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1, textAlign: 'center' },
  actions: { flexDirection: 'row', minWidth: sizes.touchTarget },
}));
