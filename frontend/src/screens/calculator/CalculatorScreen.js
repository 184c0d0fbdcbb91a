import { zodResolver } from '@hookform/resolvers/zod';
import { compact, uniqBy } from 'es-toolkit';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { AppText } from '../../components/base/AppText';
import { KeyButton } from '../../components/controls/KeyButton';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { calculatorStrings } from '../../constants/strings/calculator';
import { screenTitles } from '../../constants/strings/navigation';
import { CalculatorRow } from './CalculatorRow';
import { calculatorSchema, compareRows, createRow, MAX_ROW_COUNT } from './calculatorRows';

export function CalculatorScreen({ route }) {
  const { control } = useForm({
    mode: 'onTouched',
    resolver: zodResolver(calculatorSchema),
    defaultValues: { rows: [createRow(route.params), createRow({ unit: route.params?.unit })] },
  });
  const { fields, append, remove } = useFieldArray({ control, name: 'rows' });
  const rows = useWatch({ control, name: 'rows' });
  const results = compareRows(rows);
  const hasMixedUnits = uniqBy(compact(results), (result) => result.unit).length > 1;

  return (
    <Screen header={<StackHeader title={screenTitles.calculator} />}>
      <ScrollContent keyboardDismissMode="interactive">
        <AppText variant="bodySmall" color="muted" align="center">
          {hasMixedUnits ? calculatorStrings.mixedUnits : calculatorStrings.hint}
        </AppText>
        {fields.map((field, index) => (
          <CalculatorRow
            key={field.id}
            control={control}
            index={index}
            result={results[index]}
            onRemove={fields.length > 1 ? () => remove(index) : undefined}
          />
        ))}
        {fields.length < MAX_ROW_COUNT && (
          <KeyButton
            icon="add"
            label={calculatorStrings.addRow}
            variant="secondary"
            onPress={() => append(createRow({ unit: rows.at(-1).unit }))}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
