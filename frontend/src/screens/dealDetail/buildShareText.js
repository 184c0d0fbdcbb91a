import { describeDeal } from '../../components/deals/describeDeal';
import { dealStrings } from '../../constants/strings/deals';
import { joinWithDots } from '../../utils/joinText';

export function buildShareText(deal, verdict) {
  const { price, details } = describeDeal(deal);
  const lines = [
    deal.name,
    joinWithDots([deal.status === 'ended' && dealStrings.ended, price, details, deal.mallName]),
    verdict && `${dealStrings.verdicts[verdict.level]}: ${verdict.line}`,
    deal.url,
  ];
  return lines.filter(Boolean).join('\n');
}
