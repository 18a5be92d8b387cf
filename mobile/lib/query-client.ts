import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { removeOldestQuery } from '@tanstack/react-query-persist-client';

export const CACHE_MS = 7 * 24 * 60 * 60 * 1000;

export const queryClient = new QueryClient({
  defaultOptions: { queries: { gcTime: CACHE_MS, retry: false } },
});
export const cachePersister = createAsyncStoragePersister({
  storage: AsyncStorage,
  throttleTime: 2000,
  retry: removeOldestQuery,
});

/** Fetches again what is on screen. Everything else is fetched when it next shows. */
export function refreshScreen(): Promise<void> {
  return queryClient.invalidateQueries();
}
