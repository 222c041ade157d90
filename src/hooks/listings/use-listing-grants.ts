import { useMutation, useQuery } from '@tanstack/react-query';

import { listListingGrantsOptions, revokeListingGrantMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiClient } from '@/providers/api-provider';

export function useListingGrants(facilityId: string) {
  return useQuery(listListingGrantsOptions({ client: useApiClient(), path: { facilityId } }));
}

export function useRevokeListingGrant() {
  return useMutation(revokeListingGrantMutation({ client: useApiClient() }));
}
