import { Card } from '../../../components/Card';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { Column, Row } from '../../../components/Stack';
import { sizes } from '../../../theme';
import {
  BadgesSkeleton,
  CandidateSummarySkeleton,
} from '../shared/CandidateSkeletons';

/** The shape of ApplicantDetailScreen: the heading, the profile and the feedback. */
export function ApplicantSkeleton() {
  return (
    <Skeleton>
      <Column gap="lg">
        <CandidateSummarySkeleton avatarSize={56} />
        <Card>
          <Column gap="xl">
            <Row gap="lg">
              <FactSkeleton />
              <FactSkeleton />
            </Row>
            <Row>
              <FactSkeleton />
            </Row>
            <BadgesSkeleton />
          </Column>
        </Card>
        <Card>
          <SkeletonBlock width="50%" height={18} />
          <SkeletonBlock height={sizes.button} />
        </Card>
      </Column>
    </Skeleton>
  );
}

function FactSkeleton() {
  return (
    <Column isFlexible gap="sm">
      <SkeletonBlock width={72} height={12} />
      <SkeletonBlock width={112} height={16} />
    </Column>
  );
}
