import { hashKey, notifyManager, type QueryClient } from '@tanstack/react-query';
import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/react-query-persist-client';

import type { EditSenderContext } from '@/api/queued-edit';

import type { AccountStorage } from './account-storage';

/** Raise it when a stored response changes shape: older entries then count as misses. */
const CACHE_VERSION = '1';

/** Stores each query that opts in under its own key, and restores it on first use, however old it is. */
export function createAccountPersister(storage: AccountStorage, queryClient: QueryClient) {
  const options = { storage: storage.cacheStorage, prefix: 'query', buster: CACHE_VERSION, maxAge: Infinity };
  const persister = createQueryPersister({ ...options, refetchOnRestore: 'always' });
  // For a large download, which its owner fetches again only when a version differs.
  const downloadPersister = createQueryPersister({ ...options, refetchOnRestore: false });

  const updateStoredQuery: EditSenderContext['updateStoredQuery'] = async (queryKey, update) => {
    type Data = Parameters<typeof update>[0];
    // A response that was requested before the edit would overwrite the update.
    await queryClient.cancelQueries({ queryKey, exact: true, predicate: ({ state }) => state.data !== undefined });
    const data = queryClient.getQueryData<Data>(queryKey) ?? (await persister.retrieveQuery<Data>(hashKey(queryKey)));
    if (data === undefined) return;
    queryClient.setQueryData<Data>(queryKey, update(data));
    await persister.persistQueryByKey(queryKey, queryClient);
    // Observers get the data in a later task. An edit that left the queue before then would briefly show as undone.
    await new Promise<void>((resolve) => notifyManager.schedule(resolve));
  };

  return { persisterFn: persister.persisterFn, downloadPersisterFn: downloadPersister.persisterFn, updateStoredQuery };
}

export type AccountPersister = ReturnType<typeof createAccountPersister>;
