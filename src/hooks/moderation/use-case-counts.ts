import { useQuery } from '@tanstack/react-query';

import { countReviewCasesOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useApiClient } from '@/providers/api-provider';

export function useCaseCounts() {
  const client = useApiClient();
  return useQuery(countReviewCasesOptions({ client }));
}
