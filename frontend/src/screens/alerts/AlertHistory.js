import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../components/base/AppText';
import { PagedList } from '../../components/lists/PagedList';
import { StateView } from '../../components/states/StateView';
import { alertHistoryStrings } from '../../constants/strings/alerts';
import { useAlertHistory } from '../../hooks/useAlerts';
import { getItems } from '../../utils/paging';
import { AlertCard } from './AlertCard';

const renderAlert = ({ item }) => <AlertCard alert={item} />;

const RETENTION_NOTE = (
  <AppText variant="caption" color="muted" align="center">
    {alertHistoryStrings.retention}
  </AppText>
);

export function AlertHistory({ header }) {
  const navigation = useNavigation();
  const query = useAlertHistory();

  return (
    <PagedList
      query={query}
      header={header}
      renderItem={renderAlert}
      footer={getItems(query.data).length > 0 && RETENTION_NOTE}
      empty={
        <StateView
          title={alertHistoryStrings.emptyTitle}
          message={alertHistoryStrings.retention}
          action={{
            label: alertHistoryStrings.emptyAction,
            onPress: () => navigation.setParams({ section: 'keywords' }),
          }}
        />
      }
    />
  );
}
