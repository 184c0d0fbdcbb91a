import { EndedBadge } from '../../components/deals/DealBadges';
import { ListRow } from '../../components/layout/ListRow';
import { Section } from '../../components/layout/Section';
import { dealDetailStrings } from '../../constants/strings/dealDetail';
import { dealStrings } from '../../constants/strings/deals';
import { useAge } from '../../hooks/useAge';
import { useOpenLink } from '../../hooks/useOpenLink';
import { joinWithDots } from '../../utils/joinText';

function PostRow({ post }) {
  const openLink = useOpenLink();
  const age = useAge(post.postedAt);

  return (
    <ListRow
      testID="source-post"
      title={post.source.name}
      badge={post.status === 'ended' && <EndedBadge />}
      subtitle={joinWithDots([
        age,
        dealStrings.upvotes(post.upvotes),
        dealStrings.comments(post.sourceComments),
      ])}
      onPress={() => openLink(post.url, post.source.name)}
    />
  );
}

/** Links every community post of a cross-posted deal. */
export function PostSection({ posts }) {
  return (
    <Section title={dealDetailStrings.posts}>
      {posts.map((post) => (
        <PostRow key={post.dealId} post={post} />
      ))}
    </Section>
  );
}
