import { useRecyclingState } from '@shopify/flash-list';

import type { Talent } from '../../../api/schema';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { CandidateProfile } from '../shared/CandidateProfile';
import { CandidateSummary } from '../shared/CandidateSummary';
import { InviteButton } from './InviteButton';

interface TalentCardProps {
  talent: Talent;
  /** The job that an invite is for. */
  jobId?: string;
}

/** A search result. A tap expands it to the whole profile. */
export function TalentCard({ talent, jobId }: TalentCardProps) {
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [
    talent.user_id,
  ]);
  return (
    <Card>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <CandidateSummary
          candidate={talent}
          distanceKm={talent.distance_km}
          matchPct={talent.match_pct}
          status={
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              color="textSecondary"
            />
          }
        />
      </Touchable>
      {isExpanded && <CandidateProfile candidate={talent} />}
      {jobId ? (
        <InviteButton key={talent.user_id} talent={talent} jobId={jobId} />
      ) : null}
    </Card>
  );
}
