import { useMutation } from '@tanstack/react-query';

import { submitReportMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiClient } from '@/providers/api-provider';

export function useSubmitReport() {
  return useMutation(submitReportMutation({ client: useApiClient() }));
}
