import { countAssignmentsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useStoredQuery } from '@/hooks/common/use-stored-query';
import { useApiClient } from '@/providers/api-provider';

export function useAssignmentCounts(workspaceId: string) {
  const client = useApiClient();
  return useStoredQuery(countAssignmentsOptions({ client, path: { workspaceId } }));
}
