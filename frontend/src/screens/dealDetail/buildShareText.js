import { formatDealPrice, formatShipping } from '@salgak/common/dealText';
import { dealStrings } from '../../constants/strings/deals';
import { joinWithDots } from '../../utils/joinText';

export function buildShareText(deal, verdict) {
  const status = deal.status === 'ended' && dealStrings.ended;
  const lines = [
    deal.name,
    joinWithDots([
      status,
      formatDealPrice(deal),
      deal.priceNote,
      formatShipping(deal),
      deal.mallName,
    ]),
    verdict && `${dealStrings.verdicts[verdict.level]}: ${verdict.line}`,
    deal.url,
  ];
  return lines.filter(Boolean).join('\n');
}
