import { View } from 'react-native';
import { commonStrings } from '../../constants/strings/common';
import { createThemedStyles } from '../../hooks/useTheme';
import { getErrorMessage } from '../../services/apiError';
import { AppText } from '../base/AppText';
import { TextButton } from '../controls/TextButton';
import { Skeleton, SkeletonBlock } from './Skeleton';

// The loading, empty and error states of a `Section` that shares its screen with others.

export function RowSkeleton({ count = 2 }) {
  const styles = useStyles();

  return (
    <View style={styles.skeleton}>
      <Skeleton count={count}>
        <SkeletonBlock width="40%" height={16} />
        <SkeletonBlock width="70%" height={12} />
      </Skeleton>
    </View>
  );
}

/** `action` is an optional `{ label, onPress }`. */
export function RowMessage({ message, action }) {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <AppText variant="bodySmall" color="muted" style={styles.message}>
        {message}
      </AppText>
      {action && <TextButton {...action} />}
    </View>
  );
}

/** Stands for the rows of a `query` that has no data: its error, or else a skeleton. */
export function RowFallback({ query }) {
  if (!query.error) return <RowSkeleton />;
  const action = { label: commonStrings.retry, onPress: () => query.refetch() };
  return <RowMessage message={getErrorMessage(query.error)} action={action} />;
}

const useStyles = createThemedStyles(({ spacing }) => ({
  skeleton: { paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 56 },
  message: { flex: 1, paddingVertical: spacing.sm },
}));
