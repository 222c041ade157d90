import { useMutation, useQueryClient, type UseMutationOptions } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getApiFailure } from '@/api/api-failure';
import { showToast } from '@/stores/toast';

import { REVIEW_CASES_KEY } from './use-review-cases';

/** A 409 means that the case changed since it loaded, so it refreshes the queries as a success does. */
export function useDecisionMutation<Data, Failure, Variables>(options: UseMutationOptions<Data, Failure, Variables>) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    meta: { endedPathParameters: ['claimId', 'checkId', 'requestId', 'reportId'] },
    onSuccess: async () => {
      // The case closes only once the queue behind it no longer lists it.
      await queryClient.refetchQueries({ queryKey: REVIEW_CASES_KEY, type: 'active' }, { cancelRefetch: false });
      showToast(t('moderation.decisionSaved'));
    },
    onError: (error) => {
      if (getApiFailure(error).status === 409) void queryClient.invalidateQueries();
    },
  });
}
