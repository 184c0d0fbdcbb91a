import { alertPriceSchema } from '@salgak/common/alerts';
import { formatNumber } from '@salgak/common/money';
import { View } from 'react-native';
import { z } from 'zod';
import { watchStrings } from '../../constants/strings/alerts';
import { commonStrings } from '../../constants/strings/common';
import { useMutationForm } from '../../hooks/useMutationForm';
import { createThemedStyles } from '../../hooks/useTheme';
import { useSaveWatchTarget } from '../../hooks/useWatches';
import { showToast } from '../../stores/toastStore';
import { parseWon } from '../../utils/parseAmount';
import { Picture } from '../art/Picture';
import { Chip } from '../controls/Chip';
import { FormField } from '../controls/FormField';
import { KeyButton } from '../controls/KeyButton';
import { ListRow } from '../layout/ListRow';
import { Sheet } from '../overlays/Sheet';

const PRESET_PERCENTAGES = [5, 10];

const targetFormSchema = z.object({
  baselinePrice: z.string().transform(parseWon).pipe(alertPriceSchema),
});

function buildPresets({ currentLowest, lowestEver }) {
  const discounts = PRESET_PERCENTAGES.map((percent) => ({
    label: watchStrings.discountPreset(percent),
    price: Math.round(currentLowest * (1 - percent / 100)),
  }));
  const presets = [...discounts, { label: watchStrings.lowestEverPreset, price: lowestEver }];
  return presets.filter(({ price }) => price > 0);
}

function TargetForm({ product, baselinePrice, onSaved }) {
  const styles = useStyles();
  const saveTarget = useSaveWatchTarget(product.id);
  const { form, submit } = useMutationForm({
    schema: targetFormSchema,
    defaultValues: { baselinePrice: baselinePrice ? formatNumber(baselinePrice) : '' },
    mutation: saveTarget,
    errorField: 'baselinePrice',
    onSuccess(watch) {
      showToast(watchStrings.summary(watch.baselinePrice));
      onSaved();
    },
  });

  const setPrice = (price) =>
    form.setValue('baselinePrice', formatNumber(price), { shouldValidate: true });

  return (
    <>
      <FormField
        control={form.control}
        name="baselinePrice"
        label={watchStrings.target}
        hint={watchStrings.targetHint}
        suffix={commonStrings.won}
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={submit}
      />
      <View style={styles.presets}>
        {buildPresets(product).map(({ label, price }) => (
          <Chip key={label} variant="outlined" label={label} onPress={() => setPrice(price)} />
        ))}
      </View>
      <KeyButton label={commonStrings.save} isLoading={saveTarget.isPending} onPress={submit} />
    </>
  );
}

/** Sets the target of the watch on `product`, and creates the watch if there is none. */
export function WatchTargetSheet({ product, baselinePrice, isOpen, onClose }) {
  const { name, currentLowest } = product;

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={watchStrings.targetTitle}>
      <ListRow
        leading={<Picture item={product} size={48} />}
        title={name}
        subtitle={
          currentLowest ? watchStrings.currentPrice(currentLowest) : watchStrings.noCurrentPrice
        }
      />
      <TargetForm product={product} baselinePrice={baselinePrice} onSaved={onClose} />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginTop: -spacing.xs },
}));
