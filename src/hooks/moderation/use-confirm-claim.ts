import { confirmClaimMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiClient } from '@/providers/api-provider';

import { useDecisionMutation } from './use-decision-mutation';

export function useConfirmClaim() {
  return useDecisionMutation(confirmClaimMutation({ client: useApiClient() }));
}
