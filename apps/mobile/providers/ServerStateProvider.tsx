import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, type Query, QueryClient } from '@tanstack/react-query';
import { type Persister, PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { ApiError } from '../api/client.ts';
import type { UserStorage } from '../storage/user-storage.ts';
import { useUserSession } from './auth-context.ts';
import { useServices } from './services-context.ts';

const MAX_RETRY_COUNT = 2;

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  const isClientError = error instanceof ApiError && error.status !== null && error.status < 500;
  return !isClientError && failureCount < MAX_RETRY_COUNT;
}

/** Unlike the default, keeps data whose last refetch failed. A query opts out with `gcTime` 0. */
function shouldDehydrateQuery(query: Query): boolean {
  return query.state.data !== undefined && query.gcTime > 0;
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { gcTime: Infinity, retry: shouldRetryQuery },
      // An offline mutation fails with a message. By default it would wait with no feedback.
      mutations: { networkMode: 'always' },
    },
  });
}

function createPersister(storage: UserStorage): Persister {
  return createAsyncStoragePersister({
    key: 'query-cache',
    storage: {
      getItem: (key) => storage.readValue<string>(key),
      setItem: (key, value) => storage.writeValue(key, value),
      removeItem: (key) => storage.removeKeys([key]),
    },
  });
}

/** Provides TanStack Query, with its cache persisted under the signed-in user's keys. */
export function ServerStateProvider({ children }: { children: ReactNode }): ReactNode {
  const { storage } = useUserSession();
  const { connectivity } = useServices();
  const [queryClient] = useState(createQueryClient);
  const [persister] = useState(() => createPersister(storage));

  useEffect(() => {
    onlineManager.setOnline(connectivity.isOnline());
    return connectivity.subscribe(() => onlineManager.setOnline(connectivity.isOnline()));
  }, [connectivity]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
    });
    return () => subscription.remove();
  }, []);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={{
        persister,
        maxAge: Infinity,
        dehydrateOptions: { shouldDehydrateQuery },
      }}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
