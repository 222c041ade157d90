import { getThreadOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useStoredQuery } from '@/hooks/common/use-stored-query';
import { useApiClient } from '@/providers/api-provider';

export function useThread(threadId: string) {
  const client = useApiClient();
  return useStoredQuery(getThreadOptions({ client, path: { threadId } }));
}
