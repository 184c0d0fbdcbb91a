import { keywordStrings } from '../../constants/strings/alerts';
import { useSheet } from '../../hooks/useSheet';
import { runAsUser } from '../../services/signInPrompt';
import { suggestKeyword } from '../../utils/keywords';
import { KeywordSheet } from './KeywordSheet';

/** Offers a keyword alert for deals like `deal`. `Button` is `KeyButton` or `IconButton`. */
export function DealKeywordButton({ deal, Button, ...buttonProps }) {
  const [sheetProps, openSheet] = useSheet();

  return (
    <>
      <Button
        icon="notifications-outline"
        label={keywordStrings.subscribe}
        onPress={() => runAsUser(openSheet)}
        {...buttonProps}
      />
      <KeywordSheet {...sheetProps} keyword={{ text: suggestKeyword(deal.name) }} />
    </>
  );
}
