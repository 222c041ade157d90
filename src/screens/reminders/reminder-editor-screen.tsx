import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NotificationPermissionBanner } from '@/components/reminders/notification-permission-banner';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { CheckboxField } from '@/components/ui/checkbox-field';
import { DateField } from '@/components/ui/date-field';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { TextField } from '@/components/ui/text-field';
import { TimeField } from '@/components/ui/time-field';
import { UnsavedChangesGuard } from '@/components/ui/unsaved-changes-guard';
import { useClientId } from '@/hooks/common/use-client-id';
import { useMemberships } from '@/hooks/members/use-memberships';
import { useOpenReminderItem } from '@/hooks/reminders/use-open-reminder-item';
import { MAX_NOTE_LENGTH, useReminderForm } from '@/hooks/reminders/use-reminder-form';
import { useReminders } from '@/hooks/reminders/use-reminders';
import { formatCalendarDate } from '@/lib/calendar-date';
import type { RouteProps } from '@/navigation/route-params';

export function ReminderEditorScreen({ route: { params = {} } }: RouteProps<'ReminderEditor'>) {
  const { t } = useTranslation();
  const newId = useClientId();
  const openReminderItem = useOpenReminderItem();
  const { reminders, saveReminder } = useReminders();
  const reminder = reminders.find(({ id }) => id === params.reminderId);
  const membership = useMemberships().data?.items.find(
    ({ workspaceId, facility }) => workspaceId === reminder?.workspaceId || facility.id === params.facilityId,
  );
  const { control, formState, setValue, createSubmitHandler } = useReminderForm(reminder, params);
  const [isSaved, setIsSaved] = useState(false);

  const submitForm = createSubmitHandler(({ date, time, note }) => {
    const target = reminder ?? { id: newId, workspaceId: membership?.workspaceId, path: params.path };
    void saveReminder({ ...target, date, time, note });
    setIsSaved(true);
  });

  return (
    <Screen
      title={t(reminder ? 'reminders.edit' : 'reminders.new')}
      subtitle={membership?.facility.name}
      offlineDetail={t('reminders.offline')}
      action={
        reminder?.path ? (
          <IconButton icon="externalLink" label={t('reminders.openItem')} onPress={() => openReminderItem(reminder)} />
        ) : null
      }
      footer={<Button label={t('reminders.save')} onPress={submitForm} />}
    >
      <ScrollContent isForm>
        <NotificationPermissionBanner />
        <Controller
          control={control}
          name="date"
          rules={{ deps: 'time' }}
          render={({ field, fieldState }) => (
            <DateField
              label={t('reminders.date')}
              value={field.value}
              error={fieldState.error?.message}
              minimumDate={formatCalendarDate(new Date())}
              onChange={(date) => {
                if (date !== field.value) setValue('isConfirmed', false);
                field.onChange(date);
              }}
            />
          )}
        />
        <Controller
          control={control}
          name="time"
          render={({ field: { value, onChange }, fieldState }) => (
            <TimeField
              label={t('reminders.time')}
              value={value}
              onChange={onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <TextField
          control={control}
          name="note"
          label={t('reminders.note')}
          hint={t('reminders.noteHint')}
          maxLength={MAX_NOTE_LENGTH}
          multiline
          style={{ minHeight: 80 }}
        />
        <Controller
          control={control}
          name="isConfirmed"
          render={({ field: { value, onChange }, fieldState }) => (
            <CheckboxField
              label={t('reminders.confirm')}
              value={value}
              onChange={onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <Banner tone="neutral" message={t('reminders.disclaimer')} />
      </ScrollContent>
      <UnsavedChangesGuard isDirty={formState.isDirty} isSaved={isSaved} />
    </Screen>
  );
}
