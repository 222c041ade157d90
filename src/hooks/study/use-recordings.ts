import { listRecordingsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useStoredQuery } from '@/hooks/common/use-stored-query';
import { useApiClient } from '@/providers/api-provider';

export function useRecordings() {
  const client = useApiClient();
  return useStoredQuery(listRecordingsOptions({ client }));
}
