import { Card } from '../../components/Card';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { sizes } from '../../theme';

/** The shape of the balance, the referral code and the referrals. */
export function ReferSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={156} />
      <Card>
        <SkeletonBlock width="60%" height={18} />
        <SkeletonBlock width="80%" height={12} />
        <SkeletonBlock height={sizes.button} />
      </Card>
      <SkeletonBlock width="40%" height={22} />
      <ReferralRowsSkeleton />
    </Skeleton>
  );
}

export function ReferralRowsSkeleton() {
  return (
    <Card>
      {[0, 1, 2].map(rowIndex => (
        <Row key={rowIndex} gap="md">
          <SkeletonBlock isRound width={40} height={40} />
          <Column isFlexible gap="sm">
            <SkeletonBlock width="35%" />
            <SkeletonBlock width="55%" height={12} />
          </Column>
        </Row>
      ))}
    </Card>
  );
}
