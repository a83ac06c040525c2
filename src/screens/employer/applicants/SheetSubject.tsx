import { useTranslation } from 'react-i18next';

import type { Application } from '../../../api/schema';
import { Avatar } from '../../../components/Avatar';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { getApplicantName } from './applicantName';

/** Names the applicant and the job that a sheet is about. */
export function SheetSubject({ application }: { application: Application }) {
  const { t } = useTranslation();
  const { applicant, job } = application;
  return (
    <Row gap="md">
      <Avatar name={applicant?.name ?? ''} imagePath={applicant?.photo_url} />
      <Column isFlexible>
        <Text variant="label">{getApplicantName(t, application)}</Text>
        <Text variant="meta" color="textSecondary">
          {job.title}
        </Text>
      </Column>
    </Row>
  );
}
