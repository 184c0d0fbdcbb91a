import { ScrollView } from 'react-native';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useTheme } from '../../hooks/useTheme';

/** A screen's scrolling column of cards. `onRefresh` enables pull-to-refresh. */
export function ScrollContent({ onRefresh, ...scrollViewProps }) {
  const { spacing } = useTheme();
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[contentStyle, { gap: spacing.md }]}
      {...scrollViewProps}
    />
  );
}
