import { useMutation } from '@tanstack/react-query';

import { saveListingMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiClient } from '@/providers/api-provider';

export function useSaveListing() {
  const client = useApiClient();
  return useMutation(saveListingMutation({ client }));
}
