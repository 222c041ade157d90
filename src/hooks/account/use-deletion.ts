import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  cancelDeletionMutation,
  getDeletionPlanOptions,
  requestDeletionMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { useAccount } from '@/providers/session-provider';
import { showToast } from '@/stores/toast';

export function useDeletionPlan() {
  const { client } = useAccount();
  return useQuery({ ...getDeletionPlanOptions({ client }), staleTime: 0 });
}

export function useRequestDeletion() {
  const { t } = useTranslation();
  const { client, endSession } = useAccount();
  return useMutation({
    ...requestDeletionMutation({ client }),
    onSuccess: async () => {
      await endSession('account_deleted');
      showToast(t('settings.deletion.requested'));
    },
    meta: { skipsInvalidation: true },
  });
}

export function useCancelDeletion() {
  const { t } = useTranslation();
  const { client } = useAccount();
  return useMutation({
    ...cancelDeletionMutation({ client }),
    onSuccess: () => showToast(t('settings.deletion.kept')),
  });
}
