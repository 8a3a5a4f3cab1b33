import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { ApiError } from '@vigie/api';
import { AppState } from 'react-native';
import { watchNetwork } from '../platform/network';
import type { Storage } from '../platform/storage-types';

onlineManager.setEventListener(watchNetwork);
focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) =>
    setFocused(state === 'active'),
  );
  return () => subscription.remove();
});

export const QUERIES_KEY = 'queries';

/** For a query whose answer stays on the device, to be read without a connection. */
export const keptOffline = { meta: { kept: true }, gcTime: Infinity };

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        retry: (failures, error) => failures < 2 && !(error instanceof ApiError && error.isFinal),
      },
    },
  });
}

/** Restores what was kept, and keeps it up to date. Answers with the way to stop. */
export async function keepOnDevice(
  queryClient: QueryClient,
  storage: Storage,
): Promise<() => void> {
  let stopped = false;
  const persister = createAsyncStoragePersister({
    key: QUERIES_KEY,
    throttleTime: 250,
    storage: {
      getItem: storage.get,
      // The last write can be waiting on the throttle when the account closes.
      setItem: (key, value) => (stopped ? undefined : storage.set(key, value)),
      removeItem: storage.remove,
    },
  });
  const hydrateOptions = { defaultOptions: { queries: { gcTime: Infinity } } };
  // A copy that cannot be read is dropped by the library, and fetched again.
  await persistQueryClientRestore({
    queryClient,
    persister,
    hydrateOptions,
    maxAge: Infinity,
  }).catch(() => undefined);

  const unsubscribe = persistQueryClientSubscribe({
    queryClient,
    persister,
    // By data and not by status: a refetch that fails must not cost the copy that we have.
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => meta?.kept === true && state.data !== undefined,
    },
  });
  return () => {
    stopped = true;
    unsubscribe();
  };
}
