import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { downloadSurveySummary } from '@/api/generated/sdk.gen';
import { useShare } from '@/hooks/common/use-share';
import { formatCalendarDate } from '@/lib/calendar-date';
import { useApiClient } from '@/providers/api-provider';

export function useShareSurveySummary(workspaceId: string) {
  const { t, i18n } = useTranslation();
  const client = useApiClient();
  const { shareFile } = useShare();
  return useMutation({
    mutationFn: async () => {
      const query = { language: i18n.language === 'es' ? 'es' : 'en' } as const;
      // React Native's Blob cannot be read as bytes. The generated type does not follow `responseType`.
      const { data } = await downloadSurveySummary({
        client,
        path: { workspaceId },
        query,
        responseType: 'arraybuffer',
      });
      return new Uint8Array(data as unknown as ArrayBuffer);
    },
    onSuccess: (content) => {
      const fileName = `${t('library.summary.fileName')}-${formatCalendarDate(new Date())}.pdf`;
      shareFile({ fileName, mimeType: 'application/pdf', content });
    },
    meta: { skipsInvalidation: true },
  });
}
