import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { submitClaimMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiClient } from '@/providers/api-provider';
import { showToast } from '@/stores/toast';

export function useSubmitClaim() {
  const { t } = useTranslation();
  const client = useApiClient();
  return useMutation({ ...submitClaimMutation({ client }), onSuccess: () => showToast(t('claims.form.sent')) });
}
