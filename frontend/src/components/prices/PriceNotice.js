import { priceStrings } from '../../constants/strings/prices';
import { AppText } from '../base/AppText';

// The notice sits in a fixed footer, where the largest text sizes would cover the content.
const MAX_NOTICE_SCALE = 1.3;

export function PriceNotice() {
  return (
    <AppText variant="micro" color="muted" align="center" maxFontSizeMultiplier={MAX_NOTICE_SCALE}>
      {`${priceStrings.affiliateDisclosure}\n${priceStrings.priceDisclaimer}`}
    </AppText>
  );
}
