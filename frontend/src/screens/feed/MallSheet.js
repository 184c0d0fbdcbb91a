import { View } from 'react-native';
import { KeyButton } from '../../components/controls/KeyButton';
import { Sheet } from '../../components/overlays/Sheet';
import { QueryView } from '../../components/states/QueryView';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton';
import { filterStrings } from '../../constants/strings/feed';
import { useMalls } from '../../hooks/useFeed';
import { createThemedStyles } from '../../hooks/useTheme';
import { setFeedFilters, useFeedFilterStore } from '../../stores/feedFilterStore';
import { MallPicker } from './MallPicker';

const SKELETON = (
  <Skeleton count={6}>
    <SkeletonBlock height={38} radius="pill" />
  </Skeleton>
);

const selectMalls = (malls) => setFeedFilters({ malls });

function MallSheetContent({ onClose }) {
  const styles = useStyles();
  const mallsQuery = useMalls();
  const selectedNames = useFeedFilterStore((state) => state.malls);

  return (
    <>
      <QueryView query={mallsQuery} skeleton={SKELETON}>
        {(malls) => (
          <MallPicker malls={malls} selectedNames={selectedNames} onChange={selectMalls} />
        )}
      </QueryView>
      <View style={styles.buttons}>
        <KeyButton
          label={filterStrings.clearMalls}
          variant="neutral"
          disabled={selectedNames.length === 0}
          onPress={() => selectMalls([])}
        />
        <KeyButton label={filterStrings.done} onPress={onClose} style={styles.done} />
      </View>
    </>
  );
}

/** Each choice applies at once, so that swiping the sheet away loses nothing. */
export function MallSheet({ isOpen, onClose }) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={filterStrings.mallSheetTitle}>
      <MallSheetContent onClose={onClose} />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  done: { flex: 1 },
}));
