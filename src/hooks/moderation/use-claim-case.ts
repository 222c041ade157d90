import { useQuery } from '@tanstack/react-query';

import { getClaimCaseOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useApiClient } from '@/providers/api-provider';

export function useClaimCase(claimId: string) {
  const client = useApiClient();
  return useQuery(getClaimCaseOptions({ client, path: { claimId } }));
}
