import { Card } from '../../../components/Card';
import { SkeletonBlock } from '../../../components/Skeleton';
import { Row } from '../../../components/Stack';
import { sizes } from '../../../theme';
import { CandidateListSkeleton } from '../shared/CandidateSkeletons';

/** The shape of TalentSearch: the criteria card, the result count and the results. */
export function TalentSkeleton() {
  return (
    <CandidateListSkeleton
      header={
        <>
          <Card>
            <SkeletonBlock height={120} />
            <SkeletonBlock width="60%" height={16} />
            <Row>
              <SkeletonBlock width={104} height={sizes.touchTarget} />
              <SkeletonBlock width={136} height={sizes.touchTarget} />
            </Row>
          </Card>
          <Row isSpread>
            <SkeletonBlock width={88} height={20} />
            <SkeletonBlock width={160} />
          </Row>
        </>
      }
    />
  );
}
