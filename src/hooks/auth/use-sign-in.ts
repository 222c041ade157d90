import { useMutation } from '@tanstack/react-query';

import { signIn } from '@/api/generated/sdk.gen';
import type { SignInRequest } from '@/api/generated/types.gen';
import { useApiClient } from '@/providers/api-provider';
import { useLanguage } from '@/providers/language-provider';
import { useSession } from '@/providers/session-provider';

export function useSignIn() {
  const client = useApiClient();
  const language = useLanguage();
  const { startSession } = useSession();
  return useMutation({
    mutationFn: async (request: Omit<SignInRequest, 'language'>) => {
      const { data } = await signIn({ client, body: { ...request, language } });
      await startSession(data);
    },
    meta: { isFailureShownInline: true, skipsInvalidation: true },
  });
}
