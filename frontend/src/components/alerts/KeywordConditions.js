import { without } from 'es-toolkit';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { keywordStrings } from '../../constants/strings/alerts';
import { commonStrings } from '../../constants/strings/common';
import { createThemedStyles } from '../../hooks/useTheme';
import { joinWordList, splitWordList } from '../../utils/keywords';
import { parseWon } from '../../utils/parseAmount';
import { Chip } from '../controls/Chip';
import { FormField } from '../controls/FormField';

function ConditionChip({ label, onRemove }) {
  return (
    <Chip
      variant="tag"
      label={label}
      aria-label={keywordStrings.removeCondition(label)}
      trailingIcon="close"
      onPress={onRemove}
    />
  );
}

function ConditionChips({ form }) {
  const values = useWatch({ control: form.control });
  const words = splitWordList(values.excludedWords);
  const maxPrice = parseWon(values.maxPrice);

  function replaceText(name, text) {
    form.setValue(name, text);
    form.clearErrors(name);
  }

  return (
    <>
      {words.map((word) => (
        <ConditionChip
          key={word}
          label={keywordStrings.excluding(word)}
          onRemove={() => replaceText('excludedWords', joinWordList(without(words, word)))}
        />
      ))}
      {maxPrice > 0 && (
        <ConditionChip
          label={keywordStrings.atMost(maxPrice)}
          onRemove={() => replaceText('maxPrice', '')}
        />
      )}
    </>
  );
}

function ConditionFields(fieldProps) {
  return (
    <>
      <FormField
        {...fieldProps}
        name="excludedWords"
        label={keywordStrings.excludedWords}
        placeholder={keywordStrings.excludedWordsPlaceholder}
        hint={keywordStrings.excludedWordsHint}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField
        {...fieldProps}
        name="maxPrice"
        label={keywordStrings.maxPrice}
        placeholder={keywordStrings.noMaxPrice}
        hint={keywordStrings.maxPriceHint}
        suffix={commonStrings.won}
        inputMode="numeric"
      />
    </>
  );
}

/** A keyword's excluded words and highest price as chips, with their fields on request. */
export function KeywordConditions({ form }) {
  const styles = useStyles();
  const { errors } = useFormState({ control: form.control });
  const [isExpanded, setIsExpanded] = useState(false);
  const showsFields = isExpanded || Boolean(errors.excludedWords ?? errors.maxPrice);

  return (
    <>
      <View style={styles.chips}>
        <ConditionChips form={form} />
        <Chip
          variant="mutedTag"
          icon={showsFields ? 'chevron-up' : 'add'}
          label={keywordStrings.addCondition}
          aria-label={keywordStrings.addConditionLabel}
          aria-expanded={showsFields}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
      {showsFields && (
        <ConditionFields control={form.control} onFocus={() => setIsExpanded(true)} />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginVertical: -spacing.sm },
}));
