import { getAssignmentOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useStoredQuery } from '@/hooks/common/use-stored-query';
import { useApiClient } from '@/providers/api-provider';

export function useAssignment(workspaceId: string, assignmentId: string) {
  const client = useApiClient();
  return useStoredQuery(getAssignmentOptions({ client, path: { workspaceId, assignmentId } }));
}
