import { useTranslation } from 'react-i18next';

import { NotificationPermissionBanner } from '@/components/reminders/notification-permission-banner';
import { RowGroup } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconSquare } from '@/components/ui/icon-square';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SwitchRow } from '@/components/ui/switch-row';
import { TimeField } from '@/components/ui/time-field';
import { useStudyReminder, useStudyReminderLabel } from '@/hooks/reminders/use-study-reminder';

export function StudyReminderScreen() {
  const { t } = useTranslation();
  const { studyReminder, updateStudyReminder } = useStudyReminder();
  const statusLabel = useStudyReminderLabel();
  return (
    <Screen title={t('reminders.study.title')} offlineDetail={t('reminders.offline')}>
      <ScrollContent isForm>
        <NotificationPermissionBanner />
        <EmptyState illustration="bell" title={t('reminders.study.headline')} message={t('reminders.study.message')} />
        <RowGroup>
          <SwitchRow
            title={t('reminders.study.toggle')}
            subtitle={statusLabel}
            leading={<IconSquare icon="alarm" tone="violet" />}
            value={studyReminder.isEnabled}
            onChange={(isEnabled) => updateStudyReminder({ isEnabled })}
          />
        </RowGroup>
        {studyReminder.isEnabled && (
          <TimeField
            label={t('reminders.time')}
            hint={t('reminders.study.timeHint')}
            value={studyReminder.time}
            onChange={(time) => updateStudyReminder({ time })}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
