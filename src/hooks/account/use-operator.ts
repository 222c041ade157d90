import { getOperatorOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useStoredQuery } from '@/hooks/common/use-stored-query';
import { useApiClient } from '@/providers/api-provider';

export function useOperator() {
  const client = useApiClient();
  return useStoredQuery(getOperatorOptions({ client }));
}
