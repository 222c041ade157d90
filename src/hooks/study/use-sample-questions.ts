import { useQuery } from '@tanstack/react-query';

import { listSampleQuestionsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useApiClient } from '@/providers/api-provider';

export function useSampleQuestions() {
  const client = useApiClient();
  return useQuery({ ...listSampleQuestionsOptions({ client }), staleTime: Infinity });
}
