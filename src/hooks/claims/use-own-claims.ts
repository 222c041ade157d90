import { listOwnClaimsQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { listOwnClaims } from '@/api/generated/sdk.gen';
import { usePagedQuery } from '@/hooks/common/use-paged-query';
import { useApiClient } from '@/providers/api-provider';

export function useOwnClaims() {
  const client = useApiClient();
  return usePagedQuery({
    queryKey: listOwnClaimsQueryKey({ client }),
    fetchPage: (cursor, signal) => listOwnClaims({ client, query: { cursor }, signal, throwOnError: true }),
  });
}
