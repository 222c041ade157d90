import { listDecisionsQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { listDecisions } from '@/api/generated/sdk.gen';
import { usePagedQuery } from '@/hooks/common/use-paged-query';
import { useApiClient } from '@/providers/api-provider';

export function useDecisions() {
  const client = useApiClient();
  return usePagedQuery({
    queryKey: listDecisionsQueryKey({ client }),
    fetchPage: (cursor, signal) => listDecisions({ client, query: { cursor }, signal, throwOnError: true }),
  });
}
