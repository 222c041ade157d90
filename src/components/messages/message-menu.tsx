import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Message } from '@/api/generated/types.gen';
import { ReportSheet } from '@/components/safety/report-sheet';
import { ActionSheet } from '@/components/ui/action-sheet';
import { useShare } from '@/hooks/common/use-share';

/** The menu of `message`, which is open while `message` is not null. */
export function MessageMenu({ message, onClose }: { message: Message | null; onClose: () => void }) {
  const { t } = useTranslation();
  const { copyText } = useShare();
  const [reportedId, setReportedId] = useState<string | null>(null);
  return (
    <>
      {message && (
        <ActionSheet
          isOpen
          onClose={onClose}
          title={t('messages.message')}
          actions={[
            { label: t('messages.copy'), icon: 'copy', onPress: () => copyText(message.text ?? '') },
            !message.isOwn && {
              label: t('safety.reportTitles.message'),
              icon: 'flag',
              onPress: () => setReportedId(message.id),
            },
          ]}
        />
      )}
      {reportedId && (
        <ReportSheet isOpen onClose={() => setReportedId(null)} targetType="message" targetId={reportedId} />
      )}
    </>
  );
}
