import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { ApiContext, createApiClient } from '../api/client';
import { reportUnreachable, watchConnection } from '../api/connection';
import {
  CACHE_MAX_AGE_MS,
  createQueryClient,
  shouldPersistQuery,
} from '../api/queryClient';
import { serializeCache } from '../api/serializeCache';
import { i18n } from '../i18n';
import { useServices } from './ServicesContext';
import { useSession } from './SessionContext';

/** Provides the API client and the query cache. Each session gets new ones, so no data crosses accounts. */
export function ApiProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const { token } = useSession();

  useEffect(() => watchConnection(services), [services]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return <SessionCache key={token}>{children}</SessionCache>;
}

function SessionCache({ children }: { children: ReactNode }) {
  const services = useServices();
  const { token, accountStorage, endSession } = useSession();
  const [queryClient] = useState(createQueryClient);
  const [api] = useState(() =>
    createApiClient({
      services,
      token: token ?? undefined,
      onUnauthorized: endSession,
      onUnreachable: reportUnreachable,
    }),
  );
  const [persistOptions] = useState(() => ({
    persister: createAsyncStoragePersister({
      storage: token ? accountStorage : null,
      key: 'queries',
      serialize: cache => serializeCache(cache, queryClient),
    }),
    maxAge: CACHE_MAX_AGE_MS,
    buster: services.appVersion,
    hydrateOptions: {
      defaultOptions: { queries: { gcTime: CACHE_MAX_AGE_MS } },
    },
    dehydrateOptions: {
      shouldDehydrateQuery: shouldPersistQuery,
      shouldDehydrateMutation: () => false,
    },
  }));

  useEffect(() => {
    // Responses hold translated text.
    const invalidateAll = () => queryClient.invalidateQueries();
    i18n.on('languageChanged', invalidateAll);
    return () => {
      i18n.off('languageChanged', invalidateAll);
    };
  }, [queryClient]);

  useEffect(() => {
    // Android unmounts the app on Back. Clearing before the persister has unsubscribed would store an empty cache.
    return () => {
      Promise.resolve().then(() => queryClient.clear());
    };
  }, [queryClient]);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      // Restored data is shown at once and then refreshed, however recent it is.
      onSuccess={() => queryClient.invalidateQueries({ refetchType: 'none' })}
    >
      <ApiContext value={api}>{children}</ApiContext>
    </PersistQueryClientProvider>
  );
}
