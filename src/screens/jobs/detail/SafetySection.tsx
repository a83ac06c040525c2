import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';

export function SafetySection(_props: { jobId: string }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon="shield-alert-outline"
      title={t('jobs:safety.title')}
      message={t('jobs:safety.body')}
    />
  );
}
