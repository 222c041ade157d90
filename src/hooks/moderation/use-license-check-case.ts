import { useQuery } from '@tanstack/react-query';

import { getLicenseCheckCaseOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useApiClient } from '@/providers/api-provider';

export function useLicenseCheckCase(checkId: string) {
  const client = useApiClient();
  return useQuery(getLicenseCheckCaseOptions({ client, path: { checkId } }));
}
