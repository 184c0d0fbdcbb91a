import { priceStrings } from '../../constants/strings/prices';
import { ListRow } from '../layout/ListRow';
import { Section } from '../layout/Section';

export function AnalysisSection({ analysis }) {
  const blocks = [
    { key: 'suitedFor', icon: 'people-outline', text: analysis.suitedFor },
    { key: 'notable', icon: 'sparkles-outline', text: analysis.notable.join('. ') },
    { key: 'checkPoints', icon: 'alert-circle-outline', text: analysis.checkPoints.join('. ') },
    { key: 'reaction', icon: 'chatbubbles-outline', text: analysis.reaction },
  ].filter((block) => block.text);

  if (blocks.length === 0) return null;
  return (
    <Section title={priceStrings.analysis}>
      {blocks.map(({ key, icon, text }) => (
        <ListRow key={key} icon={icon} title={priceStrings.analysisBlocks[key]} subtitle={text} />
      ))}
    </Section>
  );
}
