import { keepPreviousData } from '@tanstack/react-query';
import { useDeferredValue, useMemo, useState } from 'react';

import { searchFacilitiesQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { searchFacilities } from '@/api/generated/sdk.gen';
import type { FacilitySearchResult } from '@/api/generated/types.gen';
import { useDebouncedValue } from '@/hooks/common/use-debounced-value';
import { useIsOnline } from '@/hooks/common/use-is-online';
import { usePagedQuery } from '@/hooks/common/use-paged-query';
import { searchDirectory, type DirectorySearch } from '@/lib/search-directory';
import { useApiClient } from '@/providers/api-provider';
import type { StoredDirectory } from '@/stores/directory-storage';

import { useStoredDirectory } from './use-stored-directory';

const PAGE_SIZE = 30;

function useServerSearch(search: DirectorySearch, isEnabled: boolean) {
  const client = useApiClient();
  const query = { ...search, query: useDebouncedValue(search.query?.trim()) };
  return usePagedQuery({
    queryKey: searchFacilitiesQueryKey({ client, query }),
    fetchPage: (cursor, signal) =>
      searchFacilities({ client, signal, query: { ...query, cursor }, throwOnError: true }),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });
}

function useStoredSearch(search: DirectorySearch, directory: StoredDirectory | undefined) {
  const [paging, setPaging] = useState({ search, itemCount: PAGE_SIZE });
  const itemCount = paging.search === search ? paging.itemCount : PAGE_SIZE;
  const facilities = directory?.facilities;
  const matches = useMemo(() => (facilities ? searchDirectory(facilities, search) : []), [facilities, search]);
  const data: FacilitySearchResult = {
    items: matches.slice(0, itemCount),
    totalCount: matches.length,
    listAsOf: directory?.listAsOf ?? null,
    isApproximate: false,
    nextCursor: null,
  };
  return {
    data,
    error: null,
    hasNextPage: itemCount < matches.length,
    fetchNextPage: () => setPaging({ search, itemCount: itemCount + PAGE_SIZE }),
  };
}

/** Searches the server, and the phone's copy while offline or while the server has given no result. */
export function useFacilitySearch(search: DirectorySearch) {
  const isOnline = useIsOnline();
  const directory = useStoredDirectory(true);
  const serverQuery = useServerSearch(search, isOnline || directory === null);
  const shownDirectory = directory && (!isOnline || !serverQuery.data) ? directory : undefined;
  // Rendering new cards costs far more than the search, so a typed character paints first.
  const storedQuery = useStoredSearch(useDeferredValue(search), shownDirectory);
  const hasServerFailed = isOnline && serverQuery.isError;
  return {
    query: shownDirectory ? { ...storedQuery, refetch: serverQuery.refetch } : serverQuery,
    isLoadingNewResults: isOnline && serverQuery.isPlaceholderData,
    isFallback: Boolean(shownDirectory) && hasServerFailed,
    /** 0 unless the phone's copy stands in for an unreachable server. */
    syncedAtMs: shownDirectory && (!isOnline || hasServerFailed) ? shownDirectory.syncedAtMs : 0,
  };
}
