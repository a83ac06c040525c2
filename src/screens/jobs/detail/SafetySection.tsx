import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { ReportSheet } from '../../../components/ReportSheet';
import { Column } from '../../../components/Stack';

export function SafetySection({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <Column gap="xs">
      <Notice
        tone="warning"
        icon="shield-alert-outline"
        title={t('jobs:safety.title')}
        message={t('jobs:safety.body')}
      />
      <Button
        variant="text"
        icon="flag-outline"
        label={t('jobs:safety.report')}
        onPress={() => setIsSheetVisible(true)}
      />
      <ReportSheet
        subjectType="job"
        subjectId={jobId}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </Column>
  );
}
