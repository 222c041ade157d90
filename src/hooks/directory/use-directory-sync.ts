import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { listCountiesOptions, listSavedContactsOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { Client } from '@/api/generated/client';
import { downloadDirectory, getDirectoryVersion } from '@/api/generated/sdk.gen';
import type { DownloadedFacility } from '@/api/generated/types.gen';
import { useIsOnline } from '@/hooks/common/use-is-online';
import type { Account } from '@/providers/open-account';
import { useAccount } from '@/providers/session-provider';
import {
  hasDirectoryVersion,
  writeDirectory,
  writeDirectorySync,
  type StoredDirectory,
} from '@/stores/directory-storage';

import { STORED_DIRECTORY_KEY } from './use-stored-directory';

const MIN_SYNC_INTERVAL_MS = 5 * 60_000;

async function downloadFacilities(client: Client): Promise<DownloadedFacility[]> {
  const facilities: DownloadedFacility[] = [];
  let cursor: string | undefined;
  do {
    const { data } = await downloadDirectory({ client, query: { cursor }, throwOnError: true });
    facilities.push(...data.items);
    cursor = data.nextCursor ?? undefined;
  } while (cursor);
  return facilities;
}

/** Reads the version before the rows, so that a change during the download causes another one. */
async function syncDirectory({ client, queryClient, storage: { cacheStorage } }: Account): Promise<null> {
  const { version, listAsOf } = (await getDirectoryVersion({ client, throwOnError: true })).data;
  const isCurrent = await hasDirectoryVersion(cacheStorage, version);
  if (!isCurrent && !(await writeDirectory(cacheStorage, version, await downloadFacilities(client)))) return null;
  const sync = { listAsOf, syncedAtMs: Date.now() };
  await writeDirectorySync(cacheStorage, sync);
  if (isCurrent && queryClient.getQueryData(STORED_DIRECTORY_KEY)) {
    queryClient.setQueryData<StoredDirectory>(STORED_DIRECTORY_KEY, (stored) => stored && { ...stored, ...sync });
  } else {
    // `refetchQueries` skips a static query.
    const query = queryClient.getQueryCache().find({ queryKey: STORED_DIRECTORY_KEY });
    await query?.fetch(undefined, { cancelRefetch: true });
  }
  return null;
}

/** Keeps the directory, county counts and saved contacts on the phone: at launch, on reconnection and on foreground. */
export function useDirectorySync(): void {
  const account = useAccount();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    const { client, queryClient, persister } = account;
    // These queries have no observer here, so a mutation's invalidation does not run them.
    function prefetchDirectory() {
      const storedOptions = { persister: persister.persisterFn, staleTime: MIN_SYNC_INTERVAL_MS };
      // A failure leaves the stored copy in place, and the next occasion retries.
      void Promise.allSettled([
        queryClient.query({ ...listCountiesOptions({ client }), ...storedOptions }),
        queryClient.query({ ...listSavedContactsOptions({ client }), ...storedOptions }),
        queryClient.query({
          queryKey: ['directory-sync'],
          queryFn: () => syncDirectory(account),
          staleTime: MIN_SYNC_INTERVAL_MS,
        }),
      ]);
    }
    prefetchDirectory();
    return focusManager.subscribe((isFocused) => {
      if (isFocused) prefetchDirectory();
    });
  }, [account, isOnline]);
}
