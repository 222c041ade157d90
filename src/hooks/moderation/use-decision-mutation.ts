import { useMutation, useQueryClient, type UseMutationOptions } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getApiFailure } from '@/api/api-failure';
import { showToast } from '@/stores/toast';

/** A 409 means that the case changed since it loaded, so it refreshes the queries as a success does. */
export function useDecisionMutation<Data, Failure, Variables>(options: UseMutationOptions<Data, Failure, Variables>) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    onSuccess: () => showToast(t('moderation.decisionSaved')),
    onError: (error) => {
      if (getApiFailure(error).status === 409) void queryClient.invalidateQueries();
    },
  });
}
