import { useMutation } from '@tanstack/react-query';

import { requestSignInCode } from '@/api/generated/sdk.gen';
import { useApiClient } from '@/providers/api-provider';
import { useLanguage } from '@/providers/language-provider';

export function useRequestSignInCode() {
  const client = useApiClient();
  const language = useLanguage();
  return useMutation({ mutationFn: (email: string) => requestSignInCode({ client, body: { email, language } }) });
}
