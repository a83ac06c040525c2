import { SkeletonBlock } from '../../../components/Skeleton';
import { Row } from '../../../components/Stack';
import { CandidateListSkeleton } from '../shared/CandidateSkeletons';

/** The shape of TalentSearch: the criteria card, the result count and the results. */
export function TalentSkeleton() {
  return (
    <CandidateListSkeleton
      header={
        <>
          <SkeletonBlock height={242} />
          <Row isSpread>
            <SkeletonBlock width={88} height={20} />
            <SkeletonBlock width={160} />
          </Row>
        </>
      }
    />
  );
}
