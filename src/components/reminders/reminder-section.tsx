import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { IconSquare } from '@/components/ui/icon-square';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { useDateFormat } from '@/hooks/common/use-date-format';
import { useMemberships } from '@/hooks/members/use-memberships';
import { getDueTime, type Reminder } from '@/lib/reminders';

interface ReminderSectionProps {
  period: 'upcoming' | 'past';
  reminders: Reminder[];
  onDelete: (reminder: Reminder) => void;
}

export function ReminderSection({ period, reminders, onDelete }: ReminderSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useDateFormat();
  const memberships = useMemberships().data?.items;
  if (reminders.length === 0) return null;

  function describeReminder(reminder: Reminder): string {
    const dueTime = getDueTime(reminder);
    const facility = memberships?.find(({ workspaceId }) => workspaceId === reminder.workspaceId)?.facility;
    return [formatDate(dueTime, 'dateTime'), facility?.name].filter(Boolean).join(' · ');
  }

  return (
    <Section title={t(`reminders.${period}`)}>
      <RowGroup>
        {reminders.map((reminder) => {
          const title = reminder.note || t('reminders.reminder');
          return (
            <Row
              key={reminder.id}
              title={title}
              subtitle={describeReminder(reminder)}
              leading={<IconSquare icon="alarm" tone={period === 'past' ? 'neutral' : 'success'} />}
              onPress={() => navigation.navigate('ReminderEditor', { reminderId: reminder.id })}
              action={
                <IconButton
                  icon="delete"
                  variant="plain"
                  label={t('reminders.deleteNamed', { title })}
                  onPress={() => onDelete(reminder)}
                />
              }
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
