import { keepPreviousData } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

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

interface SearchState {
  search: DirectorySearch;
  /** The number of matches to show from the phone's copy. */
  itemCount: number;
}

const INITIAL_STATE: SearchState = { search: {}, itemCount: PAGE_SIZE };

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

function useStoredSearch(search: DirectorySearch, itemCount: number, directory: StoredDirectory | undefined) {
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
  };
}

/** Searches the server, and the phone's copy while offline or while the server has given no result. */
export function useFacilitySearch() {
  const [{ search, itemCount }, setState] = useState(INITIAL_STATE);
  const isOnline = useIsOnline();
  const directory = useStoredDirectory(true);
  const serverQuery = useServerSearch(search, isOnline || directory === null);
  const shownDirectory = directory && (!isOnline || !serverQuery.data) ? directory : undefined;
  const storedQuery = useStoredSearch(search, itemCount, shownDirectory);
  const hasServerFailed = isOnline && serverQuery.isError;

  function updateSearch(changes: DirectorySearch) {
    setState((state) => ({ search: { ...state.search, ...changes }, itemCount: PAGE_SIZE }));
  }

  function showNextPage() {
    setState((state) => ({ ...state, itemCount: state.itemCount + PAGE_SIZE }));
  }

  return {
    search,
    updateSearch,
    clearSearch: () => setState(INITIAL_STATE),
    query: shownDirectory ? { ...storedQuery, fetchNextPage: showNextPage, refetch: serverQuery.refetch } : serverQuery,
    isLoadingNewResults: isOnline && serverQuery.isPlaceholderData,
    isFallback: Boolean(shownDirectory) && hasServerFailed,
    /** 0 unless the phone's copy stands in for an unreachable server. */
    syncedAtMs: shownDirectory && (!isOnline || hasServerFailed) ? shownDirectory.syncedAtMs : 0,
  };
}

/** The date of the state's list. Every search result carries the same one. */
export function useListDate() {
  return useFacilitySearch().query.data?.listAsOf;
}
