import type { UseQueryResult } from '@tanstack/react-query';

import { QueryView } from './QueryView';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { CardListSkeleton } from './Skeleton';

interface LoadingScreenProps {
  title: string;
  query: UseQueryResult<unknown>;
}

/** Shows the loading, offline or error state of the query that a form takes its initial values from. */
export function LoadingScreen({ title, query }: LoadingScreenProps) {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <QueryView query={query}>{() => <CardListSkeleton />}</QueryView>
    </Screen>
  );
}
