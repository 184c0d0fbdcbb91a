import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { StateView } from '../../components/states/StateView';
import { commonStrings } from '../../constants/strings/common';
import { errorStrings } from '../../constants/strings/errors';

export function CrashScreen({ resetErrorBoundary }) {
  return (
    <Screen header={<TabHeader title={commonStrings.appName} />}>
      <StateView
        illustration="error"
        title={errorStrings.crashTitle}
        message={errorStrings.crashMessage}
        action={{ label: errorStrings.restart, onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
