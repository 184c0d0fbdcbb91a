import { formatWon } from '@salgak/common/money';
import { dealStrings } from '../constants/strings/deals';

/** Returns "100ml당 164원", or null when `unitPrice` is null. */
export function formatUnitPrice(unitPrice) {
  if (!unitPrice) return null;
  return `${dealStrings.unitLabels[unitPrice.unit]} ${formatWon(unitPrice.price)}`;
}
