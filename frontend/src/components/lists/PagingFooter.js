import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { commonStrings } from '../../constants/strings/common';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { getErrorMessage } from '../../services/apiError';
import { AppText } from '../base/AppText';
import { TextButton } from '../controls/TextButton';

function NextPageError({ error, onRetry }) {
  const styles = useStyles();
  useEffect(() => onlineManager.subscribe((isOnline) => isOnline && onRetry()), [onRetry]);

  return (
    <View style={styles.footer}>
      <AppText variant="bodySmall" color="muted" align="center">
        {getErrorMessage(error)}
      </AppText>
      <TextButton label={commonStrings.retry} onPress={() => onRetry()} />
    </View>
  );
}

/** Shows the state of the next page, or `children` once every page has loaded. */
export function PagingFooter({ query, children }) {
  const styles = useStyles();
  const { colors } = useTheme();

  if (query.data === undefined) return null;
  if (!query.hasNextPage) return children;
  if (query.isFetchNextPageError && !query.isFetching) {
    return <NextPageError error={query.error} onRetry={query.fetchNextPage} />;
  }
  return (
    <ActivityIndicator
      aria-label={commonStrings.loading}
      color={colors.brand}
      style={styles.footer}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  footer: { alignItems: 'center', paddingVertical: spacing.lg },
}));
