import { UNITS } from '@salgak/common/unitPrice';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { FormField } from '../../components/controls/FormField';
import { IconButton } from '../../components/controls/IconButton';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Card } from '../../components/layout/Card';
import { calculatorStrings } from '../../constants/strings/calculator';
import { commonStrings } from '../../constants/strings/common';
import { useFontScale } from '../../hooks/useFontScale';
import { createThemedStyles } from '../../hooks/useTheme';
import { RowResult } from './RowResult';

const MAX_INPUT_LENGTH = 12;
const MIN_FIELD_WIDTHS = { price: 120, count: 78, unitSize: 94 };
const UNIT_OPTIONS = UNITS.map((value) => ({ value, label: calculatorStrings.units[value] }));

export function CalculatorRow({ control, index, result, onRemove }) {
  const styles = useStyles();
  const fontScale = useFontScale();
  const { value: unit, onChange } = useController({ control, name: `rows.${index}.unit` }).field;
  const title = calculatorStrings.rowTitle(index + 1);

  const renderField = (name, suffix) => (
    <FormField
      control={control}
      name={`rows.${index}.${name}`}
      label={calculatorStrings.fields[name]}
      aria-label={`${title} ${calculatorStrings.fields[name]}`}
      suffix={suffix}
      inputMode="decimal"
      maxLength={MAX_INPUT_LENGTH}
      style={[styles[name], { flexBasis: MIN_FIELD_WIDTHS[name] * fontScale }]}
    />
  );

  return (
    <Card
      testID="calculator-row"
      footer={<RowResult result={result} />}
      style={result?.isCheapest && styles.cheapest}
      contentStyle={styles.content}
    >
      <View style={styles.header}>
        <AppText role="heading" aria-level={2} variant="title" style={styles.title}>
          {title}
        </AppText>
        <SegmentedControl
          isOnCard
          label={`${title} ${calculatorStrings.unitLabel}`}
          options={UNIT_OPTIONS}
          value={unit}
          onChange={onChange}
          style={styles.units}
        />
        {onRemove && (
          <IconButton
            icon="trash-outline"
            label={`${title} ${calculatorStrings.removeRow}`}
            color="muted"
            size={20}
            onPress={onRemove}
            style={styles.removeButton}
          />
        )}
      </View>
      <View style={styles.fields}>
        {renderField('price', commonStrings.won)}
        {renderField('count', calculatorStrings.units.piece)}
        {unit !== 'piece' && renderField('unitSize', calculatorStrings.units[unit])}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  content: { gap: spacing.xs, paddingTop: spacing.md },
  cheapest: { outlineWidth: 2, outlineStyle: 'solid', outlineColor: colors.good },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  units: { width: 150 },
  removeButton: { marginRight: -spacing.md },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  price: { flexGrow: 3 },
  count: { flexGrow: 1 },
  unitSize: { flexGrow: 2 },
}));
