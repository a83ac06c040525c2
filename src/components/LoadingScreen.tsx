import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QueryView } from './QueryView';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { FormSkeleton } from './Skeleton';

interface LoadingScreenProps {
  title: string;
  query: UseQueryResult<unknown>;
  skeleton?: ReactNode;
}

/** Shows the loading, offline or error state of the query that a form takes its initial values from. */
export function LoadingScreen({
  title,
  query,
  skeleton = <FormSkeleton />,
}: LoadingScreenProps) {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <QueryView query={query} skeleton={skeleton}>
        {() => skeleton}
      </QueryView>
    </Screen>
  );
}
