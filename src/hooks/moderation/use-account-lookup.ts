import { useQuery } from '@tanstack/react-query';

import { lookUpAccount } from '@/api/generated/sdk.gen';
import { useApiClient } from '@/providers/api-provider';

export function useAccountLookup(email: string) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['lookUpAccount', email],
    queryFn: async ({ signal }) => (await lookUpAccount({ client, body: { email }, signal, throwOnError: true })).data,
  });
}
