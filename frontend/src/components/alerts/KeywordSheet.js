import { keywordStrings } from '../../constants/strings/alerts';
import { useServices } from '../../hooks/useServices';
import { AppText } from '../base/AppText';
import { Sheet } from '../overlays/Sheet';
import { KeywordForm } from './KeywordForm';

export function KeywordSheet({ keyword, isOpen, onClose }) {
  const { SheetTextInput } = useServices();
  const title = keyword.id ? keywordStrings.editTitle : keywordStrings.subscribe;

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <AppText variant="bodySmall" color="muted">
        {keywordStrings.matchingRule}
      </AppText>
      <KeywordForm keyword={keyword} Input={SheetTextInput} onSaved={onClose} />
    </Sheet>
  );
}
