import { useNavigation } from '@react-navigation/native';
import { keywordTextSchema } from '@salgak/common/alerts';
import { keywordStrings } from '../../constants/strings/alerts';
import { useKeywords, useSaveKeyword } from '../../hooks/useKeywords';
import { buildAlertsTabAction } from '../../navigation/alertLinks';
import { playHapticTick } from '../../services/haptics';
import { runAsUser } from '../../services/signInPrompt';
import { showToast } from '../../stores/toastStore';
import { hasSameTerms } from '../../utils/keywords';
import { Chip } from '../controls/Chip';

/** Turns the search `query` into a keyword alert. Renders nothing if it cannot be a keyword. */
export function KeywordAlertButton({ query }) {
  const navigation = useNavigation();
  const keyword = useKeywords().data?.find(({ text }) => hasSameTerms(text, query));
  const saveKeyword = useSaveKeyword({ id: keyword?.id });

  function subscribe() {
    playHapticTick();
    const onSuccess = ({ text }) => showToast(keywordStrings.added(text));
    saveKeyword.mutate({ text: query, enabled: true }, { onSuccess });
  }

  if (!keywordTextSchema.safeParse(query).success) return null;
  if (keyword?.enabled) {
    return (
      <Chip
        variant="tag"
        icon="checkmark"
        label={keywordStrings.subscribed}
        onPress={() => navigation.dispatch(buildAlertsTabAction('keywords'))}
      />
    );
  }
  return (
    <Chip
      isSelected
      icon="notifications"
      label={keywordStrings.subscribe}
      disabled={saveKeyword.isPending}
      onPress={() => runAsUser(subscribe)}
    />
  );
}
