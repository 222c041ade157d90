import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { downloadSurveySummary } from '@/api/generated/sdk.gen';
import { useShare } from '@/hooks/common/use-share';
import { formatCalendarDate } from '@/lib/calendar-date';
import { useApiClient } from '@/providers/api-provider';
import { useLanguage } from '@/providers/language-provider';

export function useShareSurveySummary(workspaceId: string) {
  const { t } = useTranslation();
  const language = useLanguage();
  const client = useApiClient();
  const { shareFile } = useShare();
  return useMutation({
    mutationFn: async () => {
      // React Native's Blob cannot be read as bytes. The generated type does not follow `responseType`.
      const { data } = await downloadSurveySummary({
        client,
        path: { workspaceId },
        query: { language },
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
