import { useMutation } from '@tanstack/react-query';

import { getAssistantSetupOptions, saveModelConsentMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useStoredQuery } from '@/hooks/common/use-stored-query';
import { useApiClient } from '@/providers/api-provider';

export function useAssistantSetup() {
  const client = useApiClient();
  return useStoredQuery(getAssistantSetupOptions({ client }));
}

export function useSaveModelConsent() {
  const client = useApiClient();
  return useMutation(saveModelConsentMutation({ client }));
}
