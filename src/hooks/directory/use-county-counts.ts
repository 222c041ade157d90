import { listCountiesOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useStoredQuery } from '@/hooks/common/use-stored-query';
import { useApiClient } from '@/providers/api-provider';

export function useCountyCounts() {
  const client = useApiClient();
  return useStoredQuery(listCountiesOptions({ client })).data?.items;
}
