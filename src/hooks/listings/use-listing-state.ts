import { useQuery } from '@tanstack/react-query';

import { getListingStateOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useApiClient } from '@/providers/api-provider';

/** Not stored on the phone, where a listing would outlive its author's access. */
export function useListingState(facilityId: string) {
  const client = useApiClient();
  return useQuery(getListingStateOptions({ client, path: { facilityId } }));
}
