import { useMutation } from '@tanstack/react-query';

import { requestListingAccessMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiClient } from '@/providers/api-provider';

export function useRequestListingAccess() {
  const client = useApiClient();
  return useMutation(requestListingAccessMutation({ client }));
}
