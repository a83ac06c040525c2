import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionError, getErrorMessage } from '../api/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScrollContent } from './Screen';
import { CardListSkeleton } from './Skeleton';

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'fetchStatus'> & {
    refetch(): unknown;
  };
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders the data of query or, while it has none, its loading, offline, slow or error state. */
export function QueryView<Data>({
  query,
  skeleton = <CardListSkeleton />,
  children,
}: QueryViewProps<Data>) {
  const { t } = useTranslation();
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.fetchStatus === 'paused') {
    return (
      <ScrollContent>
        <EmptyState
          icon="cloud-off-outline"
          title={t('common:error.offlineTitle')}
          message={t('common:error.offlineBody')}
        />
      </ScrollContent>
    );
  }
  if (!query.error || query.fetchStatus === 'fetching') {
    return skeleton;
  }
  const isSlow =
    query.error instanceof ConnectionError && query.error.reason === 'timeout';
  return (
    <ScrollContent>
      <EmptyState
        icon={isSlow ? 'timer-sand' : 'alert-outline'}
        title={t(isSlow ? 'common:error.slowTitle' : 'common:error.loadTitle')}
        message={getErrorMessage(query.error)}
      >
        <Button label={t('common:action.retry')} onPress={query.refetch} />
      </EmptyState>
    </ScrollContent>
  );
}
