import { getStudyProgressOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useStoredQuery } from '@/hooks/common/use-stored-query';
import { useApiClient } from '@/providers/api-provider';

export function useStudyProgress() {
  const client = useApiClient();
  return useStoredQuery(getStudyProgressOptions({ client }));
}
