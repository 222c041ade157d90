import { useQuery } from '@tanstack/react-query';

import { getReportCaseOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useApiClient } from '@/providers/api-provider';

export function useReportCase(reportId: string) {
  const client = useApiClient();
  return useQuery(getReportCaseOptions({ client, path: { reportId } }));
}
