import { useInfiniteQuery, type keepPreviousData, type QueryKey } from '@tanstack/react-query';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface PagedQueryOptions<ResponsePage> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<{ data: ResponsePage }>;
  enabled?: boolean;
  staleTime?: number;
  refetchInterval?: number;
  placeholderData?: typeof keepPreviousData;
}

/** Reads a keyset-paged route. `data` is the first page's other fields with the items of every loaded page. */
export function usePagedQuery<ResponsePage extends Page<unknown>>({
  queryKey,
  fetchPage,
  ...options
}: PagedQueryOptions<ResponsePage>) {
  return useInfiniteQuery({
    ...options,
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
