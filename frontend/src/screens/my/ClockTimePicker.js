import { chunk, range } from 'es-toolkit';
import { View } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { Touchable } from '../../components/controls/Touchable';
import { quietHoursStrings } from '../../constants/strings/alerts';
import { createThemedStyles } from '../../hooks/useTheme';

const COLUMN_COUNT = 6;
const MINUTE_STEP = 10;

const toTwoDigits = (number) => String(number).padStart(2, '0');
const HOUR_ROWS = chunk(range(24).map(toTwoDigits), COLUMN_COUNT);
const MINUTE_ROWS = chunk(range(0, 60, MINUTE_STEP).map(toTwoDigits), COLUMN_COUNT);

function NumberGrid({ unit, rows, value, onChange }) {
  const styles = useStyles();

  const renderCell = (number) => (
    <Touchable
      key={number}
      role="radio"
      aria-label={`${Number(number)}${unit}`}
      aria-checked={number === value}
      onPress={() => onChange(number)}
      style={[styles.cell, number === value && styles.selected]}
    >
      <AppText variant="bodyStrong" color={number === value ? 'onPrimary' : 'text'}>
        {number}
      </AppText>
    </Touchable>
  );

  return (
    <View role="radiogroup" aria-label={unit} style={styles.group}>
      <AppText aria-hidden variant="label" color="muted">
        {unit}
      </AppText>
      <View style={styles.grid}>
        {rows.map((row) => (
          <View key={row[0]} style={styles.row}>
            {row.map(renderCell)}
          </View>
        ))}
      </View>
    </View>
  );
}

/** Picks an `HH:mm` time. Unlike the platforms' pickers, it involves no date and no time zone. */
export function ClockTimePicker({ value, onChange }) {
  const [hour, minute] = value.split(':');

  return (
    <>
      <NumberGrid
        unit={quietHoursStrings.hour}
        rows={HOUR_ROWS}
        value={hour}
        onChange={(nextHour) => onChange(`${nextHour}:${minute}`)}
      />
      <NumberGrid
        unit={quietHoursStrings.minute}
        rows={MINUTE_ROWS}
        value={minute}
        onChange={(nextMinute) => onChange(`${hour}:${nextMinute}`)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  group: { gap: 6 },
  grid: { borderRadius: radii.md, backgroundColor: colors.strip },
  row: { flexDirection: 'row' },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    overflow: 'hidden',
    borderRadius: radii.md,
  },
  selected: { backgroundColor: colors.primary },
}));
