import { useQuery } from '@tanstack/react-query';

import { getClaimStateOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useApiClient } from '@/providers/api-provider';

export function useClaimState(facilityId: string) {
  const client = useApiClient();
  return useQuery(getClaimStateOptions({ client, path: { facilityId } }));
}
