import { useMutation } from '@tanstack/react-query';

import { deleteNetworkPostMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiClient } from '@/providers/api-provider';

export function useDeleteNetworkPost() {
  const client = useApiClient();
  return useMutation(deleteNetworkPostMutation({ client }));
}
