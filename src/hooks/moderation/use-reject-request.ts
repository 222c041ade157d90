import { rejectRequestMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiClient } from '@/providers/api-provider';

import { useDecisionMutation } from './use-decision-mutation';

export function useRejectRequest() {
  return useDecisionMutation(rejectRequestMutation({ client: useApiClient() }));
}
