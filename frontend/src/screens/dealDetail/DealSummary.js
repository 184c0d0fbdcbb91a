import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { Chip } from '../../components/controls/Chip';
import { TextButton } from '../../components/controls/TextButton';
import { Card } from '../../components/layout/Card';
import { dealDetailStrings } from '../../constants/strings/dealDetail';
import { dealStrings } from '../../constants/strings/deals';
import { useAge } from '../../hooks/useAge';
import { useOpenLink } from '../../hooks/useOpenLink';
import { createThemedStyles } from '../../hooks/useTheme';
import { joinWithDots } from '../../utils/joinText';
import { DealHeadline } from './DealHeadline';

export function DealSummary({ deal }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const age = useAge(deal.postedAt);

  const postedTitle = deal.title !== deal.name && (
    <AppText selectable variant="caption" color="muted" style={styles.postedTitle}>
      {joinWithDots([dealDetailStrings.postedTitle, deal.title])}
    </AppText>
  );

  return (
    <Card testID="deal-summary" footer={postedTitle} contentStyle={styles.content}>
      <DealHeadline deal={deal} age={age} />
      <View style={styles.links}>
        {deal.tags.map((tag) => (
          <Chip
            key={tag}
            variant="tag"
            label={dealStrings.tag(tag)}
            onPress={() => navigation.navigate('TagResults', { tag })}
          />
        ))}
        <TextButton
          label={joinWithDots([
            dealDetailStrings.originalPost(deal.source.name),
            dealStrings.comments(deal.sourceComments),
          ])}
          trailingIcon="open-outline"
          onPress={() => openLink(deal.url, deal.source.name)}
          style={styles.postLink}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { gap: spacing.xs, paddingBottom: spacing.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  postLink: { marginLeft: 'auto' },
  postedTitle: { flex: 1, paddingVertical: 2 },
}));
