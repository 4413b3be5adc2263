import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { AppState } from 'react-native';

import type { Connectivity, FileStorage } from '@/services';

export const QUERY_CACHE_PATH = 'content/query-cache.json';

/** Creates a client that refetches when the network returns and when the app resumes. */
export function createQueryClient(connectivity: Connectivity): QueryClient {
  onlineManager.setEventListener((setOnline) => connectivity.subscribe(setOnline));
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (status) =>
      setFocused(status === 'active'),
    );
    return () => subscription.remove();
  });
  return new QueryClient({
    defaultOptions: {
      queries: { retry: false },
      // By default an offline mutation would pause and run later, when the user no longer expects it.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/**
 * Persists the queries that set `meta.isPersisted`, without expiry. The cache is a file because
 * AsyncStorage on Android cannot read a value above about 2 MB.
 */
export function createPersistOptions(
  fileStorage: FileStorage,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    maxAge: Infinity,
    persister: createAsyncStoragePersister({
      key: QUERY_CACHE_PATH,
      storage: {
        getItem: (path) => fileStorage.readText(path),
        setItem: (path, value) => fileStorage.writeFile(path, value),
        removeItem: (path) => fileStorage.deleteFile(path),
      },
    }),
    dehydrateOptions: {
      // The default drops a query whose last refetch failed, although it still has data.
      shouldDehydrateQuery: (query) =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
    },
  };
}
