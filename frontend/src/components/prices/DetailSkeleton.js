import { Card } from '../layout/Card';
import { Skeleton, SkeletonBlock, SkeletonCard } from '../states/Skeleton';

export function DetailSkeleton({ hasSummary }) {
  return (
    <Skeleton>
      {hasSummary && <SkeletonCard pictureSize={96} />}
      <SkeletonBlock height={78} radius="lg" />
      <Card>
        <SkeletonBlock height={180} radius="md" />
      </Card>
      <SkeletonCard pictureSize={0} />
    </Skeleton>
  );
}
