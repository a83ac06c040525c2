import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';

export function JobDetailSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={140} />
      <SkeletonBlock width="75%" height={26} />
      <SkeletonBlock width="50%" />
      <SkeletonBlock width="85%" height={24} />
      <SkeletonBlock height={96} />
      <SkeletonBlock height={220} />
    </Skeleton>
  );
}
