import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ScrollContent } from '../../../components/Screen';

/** Shown offline for a search that is not cached, with a way back to the one that is. */
export function OfflineSearch({ onGoBack }: { onGoBack(): void }) {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <EmptyState
        icon="cloud-off-outline"
        title={t('common:error.offlineTitle')}
        message={t('common:error.offlineBody')}
      >
        <Button label={t('jobs:feed.showLastList')} onPress={onGoBack} />
      </EmptyState>
    </ScrollContent>
  );
}
