import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Touchable } from './Touchable';

/** `options` is a list of `{ value, label }`. */
export function RadioGroup({ label, options, value, onChange }) {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            pressedScale={0.985}
            onPress={() => onChange(option.value)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              color={isSelected ? 'brand' : 'control'}
            />
            <AppText variant="bodyStrong" color={isSelected ? 'brand' : 'text'} style={styles.text}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  group: { gap: spacing.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 14,
    borderRadius: radii.md,
    backgroundColor: colors.strip,
  },
  selected: { backgroundColor: colors.brandTint },
  text: { flex: 1 },
}));
