import { listTrainingModulesOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useStoredQuery } from '@/hooks/common/use-stored-query';
import { useApiClient } from '@/providers/api-provider';

export function useTrainingModules(workspaceId: string) {
  const client = useApiClient();
  return useStoredQuery(listTrainingModulesOptions({ client, path: { workspaceId } }));
}
