import { useQuery, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';

import { useAccount } from '@/providers/session-provider';

/**
 * A query whose last result is kept on the phone, so that it paints at once and opens offline. A key with a
 * `workspaceId` is erased when the membership ends.
 */
export function useStoredQuery<QueryData, QueryError, Data, Key extends QueryKey>(
  options: UseQueryOptions<QueryData, QueryError, Data, Key>,
) {
  const { persister } = useAccount();
  return useQuery({ ...options, persister: persister.persisterFn });
}
