import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { withdrawClaimMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiClient } from '@/providers/api-provider';
import { showToast } from '@/stores/toast';

export function useWithdrawClaim() {
  const { t } = useTranslation();
  const client = useApiClient();
  return useMutation({ ...withdrawClaimMutation({ client }), onSuccess: () => showToast(t('claims.withdrawn')) });
}
