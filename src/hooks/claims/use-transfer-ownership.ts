import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { transferOwnershipMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiClient } from '@/providers/api-provider';
import { showToast } from '@/stores/toast';

export function useTransferOwnership() {
  const { t } = useTranslation();
  const client = useApiClient();
  return useMutation({
    ...transferOwnershipMutation({ client }),
    onSuccess: () => showToast(t('claims.transfer.done')),
  });
}
