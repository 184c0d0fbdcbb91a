import { pickBy } from 'es-toolkit';
import { Section } from '../../components/layout/Section';
import { CalculatorLinkRow } from '../../components/prices/CalculatorLinkRow';
import { DealReportRow } from '../../components/reports/DealReportRow';

export function DealTools({ deal }) {
  return (
    <Section>
      <CalculatorLinkRow values={pickBy({ price: deal.price, ...deal.pack }, Boolean)} />
      <DealReportRow deal={deal} />
    </Section>
  );
}
