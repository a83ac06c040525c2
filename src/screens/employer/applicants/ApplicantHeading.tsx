import { useTranslation } from 'react-i18next';

import type { Application } from '../../../api/schema';
import { Avatar } from '../../../components/Avatar';
import { MatchRing } from '../../../components/MatchRing';
import { NameHeading } from '../../../components/NameHeading';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatPhone } from '../../../utils/format';
import { DistanceBadge } from '../shared/DistanceBadge';
import { getApplicantName } from './applicantName';
import { ApplicantStageBadge } from './ApplicantStageBadge';

export function ApplicantHeading({
  application,
}: {
  application: Application;
}) {
  const { t } = useTranslation();
  const { applicant } = application;
  return (
    <Column gap="md">
      <Row gap="md">
        <Avatar
          name={applicant?.name ?? ''}
          imagePath={applicant?.photo_url}
          size={56}
        />
        <Column isFlexible>
          <NameHeading name={getApplicantName(t, application)} />
          {applicant?.phone ? (
            <Text selectable color="textSecondary">
              {formatPhone(applicant.phone)}
            </Text>
          ) : null}
        </Column>
        <MatchRing percent={application.match_pct} />
      </Row>
      <Row isWrapping>
        <DistanceBadge distanceKm={application.distance_km} />
        <ApplicantStageBadge stage={application.stage} />
      </Row>
    </Column>
  );
}
