import { useInfiniteQuery, type keepPreviousData, type QueryKey, type QueryPersister } from '@tanstack/react-query';

import { useAccount } from '@/providers/session-provider';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface PagedQueryOptions<ResponsePage> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<{ data: ResponsePage }>;
  /** Keeps the loaded pages on the phone, as useStoredQuery does. */
  isStored?: boolean;
  enabled?: boolean;
  staleTime?: number;
  refetchInterval?: number;
  placeholderData?: typeof keepPreviousData;
}

/** Reads a keyset-paged route. `data` is the first page's other fields with the items of every loaded page. */
export function usePagedQuery<ResponsePage extends Page<unknown>>({
  queryKey,
  fetchPage,
  isStored = false,
  ...options
}: PagedQueryOptions<ResponsePage>) {
  // The persister supports infinite queries, but its type declares no pageParam.
  const persister = useAccount().persister.persisterFn as QueryPersister<ResponsePage, unknown[], string | undefined>;
  return useInfiniteQuery({
    ...options,
    persister: isStored ? persister : undefined,
    queryKey: [...queryKey, 'pages'],
    queryFn: async ({ pageParam, signal }) => (await fetchPage(pageParam, signal)).data,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (lastPage) => lastPage.nextCursor ?? undefined,
    select: mergePages,
  });
}

function mergePages<ResponsePage extends Page<unknown>>({ pages }: { pages: ResponsePage[] }): ResponsePage {
  return { ...pages[0], items: pages.flatMap((page) => page.items) } as ResponsePage;
}
