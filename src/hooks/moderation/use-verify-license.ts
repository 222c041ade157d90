import { verifyLicenseMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiClient } from '@/providers/api-provider';

import { useDecisionMutation } from './use-decision-mutation';

export function useVerifyLicense() {
  return useDecisionMutation(verifyLicenseMutation({ client: useApiClient() }));
}
