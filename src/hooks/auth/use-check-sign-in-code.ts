import { useMutation } from '@tanstack/react-query';

import { checkSignInCodeMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiClient } from '@/providers/api-provider';

export function useCheckSignInCode() {
  return useMutation({
    ...checkSignInCodeMutation({ client: useApiClient() }),
    meta: { isFailureShownInline: true, skipsInvalidation: true },
  });
}
