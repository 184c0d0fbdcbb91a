import { DEAL_REPORT_REASONS } from '@salgak/common/reports';
import { reportStrings } from '../../constants/strings/reports';
import { useSheet } from '../../hooks/useSheet';
import { runAsUser } from '../../services/signInPrompt';
import { ListRow } from '../layout/ListRow';
import { ReportSheet } from './ReportSheet';

function isApplicable(reason, deal) {
  if (reason === 'ended') return deal.status !== 'ended';
  if (reason === 'wrong_match') return deal.productId !== null;
  return true;
}

export function DealReportRow({ deal }) {
  const [sheetProps, openSheet] = useSheet();
  const reasons = DEAL_REPORT_REASONS.filter((reason) => isApplicable(reason, deal));

  return (
    <>
      <ListRow
        icon="flag-outline"
        title={reportStrings.titles.deal}
        subtitle={reportStrings.dealHint}
        onPress={() => runAsUser(openSheet)}
      />
      <ReportSheet {...sheetProps} kind="deal" id={deal.id} reasons={reasons} />
    </>
  );
}
