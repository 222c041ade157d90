import { listOwnClaimsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useStoredQuery } from '@/hooks/common/use-stored-query';
import { useApiClient } from '@/providers/api-provider';

/** The user's latest claim that awaits a decision, if any. */
export function usePendingClaim() {
  const client = useApiClient();
  return useStoredQuery(listOwnClaimsOptions({ client })).data?.items.find(({ status }) => status === 'pending');
}
