import { useQuery } from '@tanstack/react-query';

import { getProofPhotoOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useApiClient } from '@/providers/api-provider';

/** A photo never changes, and leaves the phone's memory as soon as no screen shows it. */
export function useProofPhoto(claimId: string) {
  const client = useApiClient();
  return useQuery({ ...getProofPhotoOptions({ client, path: { claimId } }), staleTime: 'static', gcTime: 0 });
}
