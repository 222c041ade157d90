import { getChecklistHistoryOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useStoredQuery } from '@/hooks/common/use-stored-query';
import { useApiClient } from '@/providers/api-provider';

export function useChecklistHistory(workspaceId: string, itemId: string) {
  const client = useApiClient();
  return useStoredQuery(getChecklistHistoryOptions({ client, path: { workspaceId, itemId } }));
}
