import { commonStrings } from '../../constants/strings/common';
import { errorStrings } from '../../constants/strings/errors';
import { browseFeedAction } from '../../navigation/browseFeedAction';
import { getErrorMessage } from '../../services/apiError';
import { StateView } from './StateView';

/** Explains a failed query: offline, not found, or any other error. */
export function ErrorView({ error, onRetry }) {
  const action = { label: commonStrings.retry, onPress: () => onRetry() };
  const message = getErrorMessage(error);

  if (error.isOffline) {
    return (
      <StateView
        illustration="offline"
        title={errorStrings.offlineTitle}
        message={errorStrings.offlineMessage}
        action={action}
      />
    );
  }
  if (error.status === 404) {
    return (
      <StateView
        illustration="search"
        title={errorStrings.notFoundTitle}
        message={message}
        action={browseFeedAction}
      />
    );
  }
  return (
    <StateView
      illustration="error"
      title={errorStrings.loadFailedTitle}
      message={message}
      action={action}
    />
  );
}
