import { ErrorView } from './ErrorView';
import { Skeleton, SkeletonCard } from './Skeleton';

const DEFAULT_SKELETON = (
  <Skeleton count={5}>
    <SkeletonCard />
  </Skeleton>
);

/** Renders `children(data)` once `query` has data, and until then a skeleton or the error. */
export function QueryView({ query, skeleton = DEFAULT_SKELETON, children }) {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <ErrorView error={query.error} onRetry={query.refetch} />;
  return skeleton;
}
