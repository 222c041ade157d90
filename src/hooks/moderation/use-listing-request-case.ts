import { useQuery } from '@tanstack/react-query';

import { getListingRequestCaseOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useApiClient } from '@/providers/api-provider';

export function useListingRequestCase(requestId: string) {
  const client = useApiClient();
  return useQuery(getListingRequestCaseOptions({ client, path: { requestId } }));
}
