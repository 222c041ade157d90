import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationPermissionBanner } from '@/components/reminders/notification-permission-banner';
import { ReminderSection } from '@/components/reminders/reminder-section';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { IconSquare } from '@/components/ui/icon-square';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/common/use-now';
import { useReminders } from '@/hooks/reminders/use-reminders';
import { useStudyReminderLabel } from '@/hooks/reminders/use-study-reminder';
import { partitionReminders, type Reminder } from '@/lib/reminders';

const REFRESH_INTERVAL_MS = 15_000;

export function RemindersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reminders, deleteReminder } = useReminders();
  const studyReminderLabel = useStudyReminderLabel();
  const { upcoming, past } = partitionReminders(reminders, useNow(REFRESH_INTERVAL_MS));
  const [reminderToDelete, setReminderToDelete] = useState<Reminder | null>(null);

  return (
    <Screen
      title={t('reminders.title')}
      offlineDetail={t('reminders.offline')}
      footer={<Button icon="add" label={t('reminders.new')} onPress={() => navigation.navigate('ReminderEditor')} />}
    >
      <ScrollContent>
        <NotificationPermissionBanner />
        <RowGroup>
          <Row
            title={t('reminders.study.title')}
            subtitle={studyReminderLabel}
            leading={<IconSquare icon="study" tone="violet" />}
            onPress={() => navigation.navigate('StudyReminder')}
          />
        </RowGroup>
        {reminders.length === 0 && (
          <EmptyState illustration="bell" title={t('reminders.emptyTitle')} message={t('reminders.emptyMessage')} />
        )}
        <ReminderSection period="upcoming" reminders={upcoming} onDelete={setReminderToDelete} />
        <ReminderSection period="past" reminders={past} onDelete={setReminderToDelete} />
        <Text variant="caption" color="muted" className="text-center">
          {t('reminders.storageNotice')}
        </Text>
      </ScrollContent>
      <ConfirmSheet
        isOpen={reminderToDelete !== null}
        title={t('reminders.deleteTitle')}
        message={reminderToDelete?.note || t('reminders.deleteMessage')}
        confirmLabel={t('common.delete')}
        onClose={() => setReminderToDelete(null)}
        onConfirm={() => {
          if (reminderToDelete) deleteReminder(reminderToDelete.id);
          setReminderToDelete(null);
        }}
      />
    </Screen>
  );
}
