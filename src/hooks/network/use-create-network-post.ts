import { useMutation } from '@tanstack/react-query';

import { createNetworkPostMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiClient } from '@/providers/api-provider';

export function useCreateNetworkPost() {
  const client = useApiClient();
  return useMutation(createNetworkPostMutation({ client }));
}
