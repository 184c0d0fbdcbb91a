import { useNavigation } from '@react-navigation/native';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { ListRow } from '../../components/layout/ListRow';
import { Section } from '../../components/layout/Section';
import { CalculatorLinkRow } from '../../components/prices/CalculatorLinkRow';
import { myStrings } from '../../constants/strings/my';
import { screenTitles } from '../../constants/strings/navigation';
import { createThemedStyles } from '../../hooks/useTheme';
import { setThemePreference, useThemeStore } from '../../stores/themeStore';
import { toOptions } from '../../utils/toOptions';

const THEME_OPTIONS = toOptions(myStrings.themes);

/** The part of My that needs no account. */
export function AppSections() {
  const styles = useStyles();
  const navigation = useNavigation();
  const themePreference = useThemeStore((state) => state.preference);

  return (
    <>
      <Section>
        <CalculatorLinkRow />
        <ListRow
          icon="information-circle-outline"
          title={screenTitles.about}
          subtitle={myStrings.aboutHint}
          onPress={() => navigation.navigate('About')}
        />
      </Section>
      <Section title={myStrings.theme}>
        <SegmentedControl
          isOnCard
          label={myStrings.theme}
          options={THEME_OPTIONS}
          value={themePreference}
          onChange={setThemePreference}
          style={styles.themes}
        />
      </Section>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  themes: { marginVertical: spacing.md },
}));
