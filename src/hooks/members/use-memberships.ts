import { listOwnMembershipsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useStoredQuery } from '@/hooks/common/use-stored-query';
import { useApiClient } from '@/providers/api-provider';

export function useMemberships() {
  const client = useApiClient();
  return useStoredQuery(listOwnMembershipsOptions({ client }));
}
