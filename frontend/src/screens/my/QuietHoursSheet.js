import { pick } from 'es-toolkit';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { KeyButton } from '../../components/controls/KeyButton';
import { Touchable } from '../../components/controls/Touchable';
import { Sheet } from '../../components/overlays/Sheet';
import { quietHoursStrings } from '../../constants/strings/alerts';
import { commonStrings } from '../../constants/strings/common';
import { useSaveQuietHours } from '../../hooks/useAlerts';
import { createThemedStyles } from '../../hooks/useTheme';
import { hasQuietHours } from '../../utils/quietHours';
import { ClockTimePicker } from './ClockTimePicker';

const BOUNDS = ['quietStart', 'quietEnd'];
const SUGGESTED_TIMES = { quietStart: '23:00', quietEnd: '07:00' };
const NO_TIMES = { quietStart: null, quietEnd: null };

function BoundTabs({ times, value, onChange }) {
  const styles = useStyles();

  return (
    <View role="tablist" style={styles.row}>
      {BOUNDS.map((bound) => (
        <Touchable
          key={bound}
          role="tab"
          aria-selected={bound === value}
          onPress={() => onChange(bound)}
          style={[styles.tab, bound === value && styles.selectedTab]}
        >
          <AppText variant="label" color={bound === value ? 'brand' : 'muted'}>
            {quietHoursStrings.bounds[bound]}
          </AppText>
          <AppText variant="priceLarge">{times[bound]}</AppText>
        </Touchable>
      ))}
    </View>
  );
}

function QuietHoursForm({ preferences, onSaved }) {
  const styles = useStyles();
  const [wasEnabled] = useState(hasQuietHours(preferences));
  const [times, setTimes] = useState(wasEnabled ? pick(preferences, BOUNDS) : SUGGESTED_TIMES);
  const [bound, setBound] = useState(BOUNDS[0]);
  const saveQuietHours = useSaveQuietHours();
  const saveTimes = (newTimes) => saveQuietHours.mutate(newTimes, { onSuccess: onSaved });

  return (
    <>
      <AppText variant="bodySmall" color="muted">
        {hasQuietHours(times)
          ? quietHoursStrings.summary(times.quietEnd)
          : quietHoursStrings.sameTimes}
      </AppText>
      <BoundTabs times={times} value={bound} onChange={setBound} />
      <ClockTimePicker
        value={times[bound]}
        onChange={(time) => setTimes({ ...times, [bound]: time })}
      />
      <View style={styles.row}>
        {wasEnabled && (
          <KeyButton
            variant="neutral"
            label={quietHoursStrings.turnOff}
            onPress={() => saveTimes(NO_TIMES)}
            style={styles.button}
          />
        )}
        <KeyButton
          label={commonStrings.save}
          isLoading={saveQuietHours.isPending}
          onPress={() => saveTimes(times)}
          style={styles.button}
        />
      </View>
    </>
  );
}

export function QuietHoursSheet({ preferences, isOpen, onClose }) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={quietHoursStrings.title}>
      <QuietHoursForm preferences={preferences} onSaved={onClose} />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  tab: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: colors.border,
  },
  selectedTab: { borderColor: colors.brand, backgroundColor: colors.brandTint },
  button: { flex: 1 },
}));
