import { Card } from '../../../components/Card';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { Row } from '../../../components/Stack';

/** The shape of the map, the summary, the commute and the match. */
export function JobDetailSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={140} />
      <SkeletonBlock width={60} height={60} />
      <SkeletonBlock width="75%" height={24} />
      <SkeletonBlock width="50%" />
      <BadgeBlocks widths={[150, 76, 76]} />
      <SkeletonBlock height={96} />
      <Card>
        <Row gap="md">
          <SkeletonBlock isRound width={56} height={56} />
          <SkeletonBlock width="55%" height={16} />
        </Row>
        <BadgeBlocks widths={[72, 110, 64]} />
      </Card>
    </Skeleton>
  );
}

function BadgeBlocks({ widths }: { widths: number[] }) {
  return (
    <Row>
      {widths.map((width, index) => (
        <SkeletonBlock key={index} isRound width={width} height={26} />
      ))}
    </Row>
  );
}
