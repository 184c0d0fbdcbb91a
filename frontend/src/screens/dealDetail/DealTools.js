import { useNavigation } from '@react-navigation/native';
import { pickBy } from 'es-toolkit';
import { ListRow } from '../../components/layout/ListRow';
import { Section } from '../../components/layout/Section';
import { DealReportRow } from '../../components/reports/DealReportRow';
import { dealDetailStrings } from '../../constants/strings/dealDetail';

export function DealTools({ deal }) {
  const navigation = useNavigation();
  const calculatorParams = pickBy({ price: deal.price, ...deal.pack }, Boolean);

  return (
    <Section>
      <ListRow
        icon="calculator-outline"
        title={dealDetailStrings.comparePacks}
        subtitle={dealDetailStrings.comparePacksHint}
        onPress={() => navigation.push('Calculator', calculatorParams)}
      />
      <DealReportRow deal={deal} />
    </Section>
  );
}
