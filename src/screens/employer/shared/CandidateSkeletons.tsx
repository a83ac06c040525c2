import type { ReactNode } from 'react';

import { Card } from '../../../components/Card';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { Column, Row } from '../../../components/Stack';
import { sizes } from '../../../theme';

/** The shape of the cards of applicants or talent search results, below header. */
export function CandidateListSkeleton({ header }: { header?: ReactNode }) {
  return (
    <Skeleton>
      {header}
      {[0, 1, 2, 3].map(index => (
        <Card key={index}>
          <CandidateSummarySkeleton />
          <SkeletonBlock height={sizes.button} />
        </Card>
      ))}
    </Skeleton>
  );
}

/** The shape of an avatar, a name and a match ring above two badges. */
export function CandidateSummarySkeleton({
  avatarSize = 44,
}: {
  avatarSize?: number;
}) {
  return (
    <Column gap="md">
      <Row gap="md">
        <SkeletonBlock width={avatarSize} height={avatarSize} isRound />
        <Column isFlexible gap="sm">
          <SkeletonBlock width="60%" height={16} />
          <SkeletonBlock width="80%" height={12} />
        </Column>
        <SkeletonBlock width={46} height={46} isRound />
      </Row>
      <BadgesSkeleton />
    </Column>
  );
}

export function BadgesSkeleton() {
  return (
    <Row>
      <SkeletonBlock width={104} height={26} isRound />
      <SkeletonBlock width={76} height={26} isRound />
    </Row>
  );
}
