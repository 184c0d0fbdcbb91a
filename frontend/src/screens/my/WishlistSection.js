import { useNavigation } from '@react-navigation/native';
import { TextButton } from '../../components/controls/TextButton';
import { ListRow } from '../../components/layout/ListRow';
import { Section } from '../../components/layout/Section';
import { RowFallback } from '../../components/states/RowStates';
import { WishRow } from '../../components/wishes/WishRow';
import { screenTitles } from '../../constants/strings/navigation';
import { wishStrings } from '../../constants/strings/wishes';
import { useWishes } from '../../hooks/useWishes';
import { appendCount } from '../../utils/joinText';
import { getItems } from '../../utils/paging';

const PREVIEW_COUNT = 3;

export function WishlistSection() {
  const navigation = useNavigation();
  const query = useWishes();
  const total = query.data?.pages[0].total;
  const wishes = getItems(query.data).slice(0, PREVIEW_COUNT);

  const showAllButton = (
    <TextButton
      label={wishStrings.showAll}
      trailingIcon="chevron-forward"
      onPress={() => navigation.navigate('Wishlist')}
    />
  );

  return (
    <Section
      title={appendCount(screenTitles.wishlist, total)}
      action={total > PREVIEW_COUNT && showAllButton}
    >
      {!query.data && <RowFallback query={query} />}
      {total === 0 && (
        <ListRow
          icon="heart-outline"
          title={wishStrings.emptyTitle}
          subtitle={wishStrings.emptyMessage}
          onPress={() => navigation.navigate('Feed')}
        />
      )}
      {wishes.map((wish) => (
        <WishRow key={wish.id} wish={wish} />
      ))}
    </Section>
  );
}
