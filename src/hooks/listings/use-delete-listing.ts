import { useMutation } from '@tanstack/react-query';

import { deleteListingMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiClient } from '@/providers/api-provider';

export function useDeleteListing() {
  const client = useApiClient();
  return useMutation(deleteListingMutation({ client }));
}
