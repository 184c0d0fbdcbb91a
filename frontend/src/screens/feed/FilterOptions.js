import { View } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { Icon } from '../../components/base/Icon';
import { TextButton } from '../../components/controls/TextButton';
import { Touchable } from '../../components/controls/Touchable';
import { filterStrings } from '../../constants/strings/feed';
import { createThemedStyles } from '../../hooks/useTheme';
import { resetFeedFilters, setFeedFilters } from '../../stores/feedFilterStore';
import { hasActiveFilters } from '../../utils/feedFilters';

const OPTION_NAMES = ['isPopular', 'hideEnded', 'goodOnly'];

function Option({ label, isChecked, onPress }) {
  const styles = useStyles();
  const color = isChecked ? 'brand' : 'muted';

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.option}
    >
      <Icon
        name={isChecked ? 'checkmark-circle' : 'checkmark-circle-outline'}
        size={17}
        color={color}
      />
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function FilterOptions({ filters }) {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      {OPTION_NAMES.map((name) => (
        <Option
          key={name}
          label={filterStrings.options[name]}
          isChecked={filters[name]}
          onPress={() => setFeedFilters({ [name]: !filters[name] })}
        />
      ))}
      {hasActiveFilters(filters) && (
        <TextButton
          label={filterStrings.reset}
          aria-label={filterStrings.resetFilters}
          onPress={resetFeedFilters}
          style={styles.reset}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, sizes }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    // The touch targets already leave the gap that the list adds below its header.
    marginBottom: -spacing.md,
    paddingHorizontal: 2,
  },
  option: { flexDirection: 'row', alignItems: 'center', gap: 3, minHeight: sizes.touchTarget },
  reset: { marginLeft: 'auto' },
}));
