import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { getApiFailure, type ApiFailure } from './api-failure';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** The screen shows the failure itself, so no toast does. */
      isFailureShownInline?: boolean;
      /** The mutation updates the cache itself, or changes nothing that a query shows. */
      skipsInvalidation?: boolean;
    };
  }
}

interface QueryClientHandlers {
  onMutationFailure: (failure: ApiFailure) => void;
  onUnexpectedError: (error: unknown) => void;
}

const STALE_TIME_MS = 20_000;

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
        if (!mutation.meta?.skipsInvalidation) void queryClient.invalidateQueries();
      },
      onError: (error, _variables, _result, mutation) => {
        reportUnexpectedError(error);
        if (!mutation.meta?.isFailureShownInline) onMutationFailure(getApiFailure(error));
      },
    }),
  });
  return queryClient;
}
