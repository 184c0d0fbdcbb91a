import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { Picture } from '../../components/art/Picture';
import { AppText } from '../../components/base/AppText';
import { Badge } from '../../components/base/Badge';
import { Icon } from '../../components/base/Icon';
import { EndedBadge } from '../../components/deals/DealBadges';
import { Card } from '../../components/layout/Card';
import { alertHistoryStrings } from '../../constants/strings/alerts';
import { useAge } from '../../hooks/useAge';
import { createThemedStyles } from '../../hooks/useTheme';
import { buildAlertAction } from '../../navigation/alertLinks';

const KIND_ICONS = {
  keyword: { name: 'pricetag', color: 'brand' },
  price: { name: 'trending-down', color: 'low' },
};

function AlertFooter({ alert }) {
  const styles = useStyles();
  const age = useAge(alert.sentAt);

  return (
    <>
      <Icon {...KIND_ICONS[alert.kind]} size={14} />
      <AppText variant="caption" color="muted" style={styles.reason}>
        {alert.reason}
      </AppText>
      <AppText variant="caption" color="muted">
        {age}
      </AppText>
    </>
  );
}

export const AlertCard = memo(function AlertCard({ alert }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const action = buildAlertAction(alert.url);
  const isDeleted = alert.dealStatus === 'deleted';

  return (
    <Card
      testID="alert-card"
      onPress={action ? () => navigation.dispatch(action) : undefined}
      contentStyle={styles.content}
      footer={<AlertFooter alert={alert} />}
    >
      <Picture item={{ ...alert, name: alert.title }} size={60} />
      <View style={styles.texts}>
        <View style={styles.badges}>
          {alert.deferred && <Badge tone="brand" label={alertHistoryStrings.deferred} />}
          {alert.dealStatus === 'ended' && <EndedBadge />}
          {isDeleted && <Badge label={alertHistoryStrings.deleted} />}
        </View>
        <AppText variant="bodyStrong" color={isDeleted ? 'muted' : 'text'} numberOfLines={2}>
          {alert.title}
        </AppText>
        <AppText variant="bodySmall" color="muted">
          {alert.summary}
        </AppText>
      </View>
    </Card>
  );
});

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  reason: { flex: 1, marginLeft: -2 },
}));
