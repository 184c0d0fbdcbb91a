import { AppText } from '../../components/base/AppText';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Section } from '../../components/layout/Section';
import { StackHeader } from '../../components/layout/StackHeader';
import { Sheet } from '../../components/overlays/Sheet';
import licenses from '../../constants/licenses.json';
import { screenTitles } from '../../constants/strings/navigation';
import { useSheet } from '../../hooks/useSheet';

function LicenseRow({ name, license, text }) {
  const [sheetProps, openSheet] = useSheet();

  return (
    <>
      <ListRow title={name} subtitle={license} onPress={openSheet} />
      <Sheet {...sheetProps} title={name}>
        <AppText variant="bodySmall" color="muted">
          {text}
        </AppText>
      </Sheet>
    </>
  );
}

export function LicensesScreen() {
  return (
    <Screen header={<StackHeader title={screenTitles.licenses} />}>
      <ScrollContent>
        <Section>
          {licenses.map((entry) => (
            <LicenseRow key={entry.name} {...entry} />
          ))}
        </Section>
      </ScrollContent>
    </Screen>
  );
}
