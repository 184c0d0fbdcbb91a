import Constants from 'expo-constants';
import { BrandHeading } from '../../components/art/BrandHeading';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Section } from '../../components/layout/Section';
import { StackHeader } from '../../components/layout/StackHeader';
import { aboutStrings } from '../../constants/strings/about';
import { commonStrings } from '../../constants/strings/common';
import { screenTitles } from '../../constants/strings/navigation';
import { useServices } from '../../hooks/useServices';

const TOPIC_ICONS = {
  account: 'person-outline',
  alerts: 'notifications-outline',
  activity: 'heart-outline',
  security: 'shield-checkmark-outline',
  device: 'phone-portrait-outline',
  deletion: 'trash-outline',
  affiliate: 'link-outline',
  prices: 'time-outline',
};

function TopicSection({ title, topics }) {
  return (
    <Section title={title}>
      {Object.entries(topics).map(([name, topic]) => (
        <ListRow key={name} icon={TOPIC_ICONS[name]} title={topic.title} subtitle={topic.text} />
      ))}
    </Section>
  );
}

export function AboutScreen({ navigation }) {
  const { contactEmail, openExternalUrl } = useServices();

  return (
    <Screen header={<StackHeader title={screenTitles.about} />}>
      <ScrollContent>
        <BrandHeading
          title={commonStrings.appName}
          subtitle={aboutStrings.version(Constants.expoConfig?.version)}
        />
        <TopicSection title={aboutStrings.storedDataTitle} topics={aboutStrings.storedData} />
        <TopicSection title={aboutStrings.shoppingTitle} topics={aboutStrings.shopping} />
        <Section>
          <ListRow
            icon="mail-outline"
            title={aboutStrings.contact}
            subtitle={contactEmail}
            onPress={() => openExternalUrl(`mailto:${contactEmail}`)}
          />
          <ListRow
            icon="document-text-outline"
            title={screenTitles.licenses}
            onPress={() => navigation.navigate('Licenses')}
          />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
