import { keywordStrings } from '../../constants/strings/alerts';
import { AppText } from '../base/AppText';
import { Sheet } from '../overlays/Sheet';
import { KeywordForm } from './KeywordForm';

export function KeywordSheet({ keyword, isOpen, onClose }) {
  const title = keyword.id ? keywordStrings.editTitle : keywordStrings.subscribe;

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <AppText variant="bodySmall" color="muted">
        {keywordStrings.matchingRule}
      </AppText>
      <KeywordForm keyword={keyword} onSaved={onClose} />
    </Sheet>
  );
}
