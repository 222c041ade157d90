import { MutationCache, QueryCache, QueryClient, type Query } from '@tanstack/react-query';

import { getApiFailure, type ApiFailure } from './api-failure';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** The screen shows the failure itself, so no toast does. */
      isFailureShownInline?: boolean;
      /** The mutation updates the cache itself, or changes nothing that a query shows. */
      skipsInvalidation?: boolean;
      /**
       * Path parameters of what the mutation deletes or hides, whose screen then closes. Their queries would get a 403
       * or 404, so they only become stale, and the next navigation refreshes those that are still in use.
       */
      endedPathParameters?: string[];
    };
  }
}

interface QueryClientHandlers {
  onMutationFailure: (failure: ApiFailure) => void;
  onUnexpectedError: (error: unknown) => void;
}

const STALE_TIME_MS = 20_000;

/** The generated client puts a request's path parameters in the first element of its query key. */
function hasPathParameter({ queryKey }: Query, names: string[]): boolean {
  const { path = {} } = queryKey[0] as { path?: object };
  return names.some((name) => name in path);
}

/** By default a mutation refreshes every query when it succeeds, and shows a toast when it fails. */
export function createQueryClient({ onMutationFailure, onUnexpectedError }: QueryClientHandlers): QueryClient {
  function reportUnexpectedError(error: unknown) {
    if (getApiFailure(error).code === 'unexpected') onUnexpectedError(error);
  }

  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      // With networkMode `always` an offline request fails at once. The default would leave it pending, unexplained.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) => failureCount === 0 && getApiFailure(error).code === 'internal_error',
      },
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({ onError: reportUnexpectedError }),
    mutationCache: new MutationCache({
      onSuccess: (_data, _variables, _result, mutation) => {
        const { skipsInvalidation, endedPathParameters = [] } = mutation.meta ?? {};
        if (skipsInvalidation) return;
        void queryClient.invalidateQueries({ refetchType: 'none' });
        void queryClient.refetchQueries({
          type: 'active',
          predicate: (query) => !hasPathParameter(query, endedPathParameters),
        });
      },
      onError: (error, _variables, _result, mutation) => {
        reportUnexpectedError(error);
        if (!mutation.meta?.isFailureShownInline) onMutationFailure(getApiFailure(error));
      },
    }),
  });
  return queryClient;
}
