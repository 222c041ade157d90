import { listMembersOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useStoredQuery } from '@/hooks/common/use-stored-query';
import { useApiClient } from '@/providers/api-provider';

export function useMembers(workspaceId: string) {
  const client = useApiClient();
  return useStoredQuery(listMembersOptions({ client, path: { workspaceId } }));
}
