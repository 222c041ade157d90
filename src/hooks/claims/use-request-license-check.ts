import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { requestLicenseCheckMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiClient } from '@/providers/api-provider';
import { showToast } from '@/stores/toast';

export function useRequestLicenseCheck() {
  const { t } = useTranslation();
  const client = useApiClient();
  return useMutation({
    ...requestLicenseCheckMutation({ client }),
    onSuccess: () => showToast(t('claims.licenseCheck.sent')),
  });
}
