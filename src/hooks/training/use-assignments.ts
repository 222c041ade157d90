import { listAssignmentsQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { listAssignments } from '@/api/generated/sdk.gen';
import type { AssignmentFilter } from '@/api/generated/types.gen';
import { usePagedQuery } from '@/hooks/common/use-paged-query';
import { useApiClient } from '@/providers/api-provider';

export function useAssignments(workspaceId: string, filter: AssignmentFilter | undefined) {
  const client = useApiClient();
  const path = { workspaceId };
  return usePagedQuery({
    queryKey: listAssignmentsQueryKey({ client, path, query: { filter } }),
    fetchPage: (cursor, signal) =>
      listAssignments({ client, path, query: { filter, cursor }, signal, throwOnError: true }),
    isStored: true,
  });
}
