import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChecklistChange, LibraryItem } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { DatePickerSheet } from '@/components/ui/date-picker-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { IconSquare } from '@/components/ui/icon-square';
import { Row } from '@/components/ui/row';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { useDateFormat } from '@/hooks/common/use-date-format';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { formatCalendarDate, parseDate } from '@/lib/calendar-date';
import type { ChecklistState } from '@/lib/checklist-state';

import { ChecklistCaption } from './checklist-caption';

const STATUS_ICONS = {
  done: { icon: 'check', tone: 'success' },
  to_do: { icon: 'checklist', tone: 'warning' },
  overdue: { icon: 'warning', tone: 'danger' },
  not_applicable: { icon: 'block', tone: 'neutral' },
} as const;

interface ChecklistSettingsProps {
  item: LibraryItem;
  state: ChecklistState;
  onChange: (change: ChecklistChange) => void;
}

/** An item's state in the selected facility, with its due date and "Does not apply". */
export function ChecklistSettings({ item: { recurrence }, state, onChange }: ChecklistSettingsProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const datePicker = useDisclosure();
  const { status, dueOn, editedAt } = state;
  const isDone = status === 'done';
  const hasDueDateRow = status !== 'not_applicable' && (!isDone || recurrence !== null);
  // Once a recurring item has been ticked, it has a due date whether or not someone sets one.
  const isDueDateRemovable = dueOn !== null && (!recurrence || editedAt === null);
  const dueDateTitle = t(isDone ? 'library.dueAgain' : 'library.dueDate');
  return (
    <>
      <RowGroup>
        <View className="flex-row flex-wrap items-center gap-3 py-3">
          <IconSquare {...STATUS_ICONS[status]} />
          <View aria-live="polite" className="grow basis-32">
            <Text variant="label">{t(`library.statuses.${status}`)}</Text>
            <ChecklistCaption state={state} isRecurring={recurrence !== null} />
          </View>
          {isDone && recurrence && (
            <Button
              variant="secondary"
              size="small"
              label={t('library.doneAgain')}
              onPress={() => onChange({ field: 'done', value: true })}
            />
          )}
        </View>
        {hasDueDateRow && (
          <Row
            title={dueDateTitle}
            subtitle={dueOn ? formatDate(dueOn, 'long') : t('library.notSet')}
            leading={<IconSquare icon="calendar" tone="info" />}
            onPress={datePicker.open}
            action={
              isDueDateRemovable && (
                <IconButton
                  icon="close"
                  variant="plain"
                  label={t('library.removeDueDate')}
                  onPress={() => onChange({ field: 'due_date', value: null })}
                />
              )
            }
          />
        )}
        <SwitchRow
          title={t('library.statuses.not_applicable')}
          subtitle={t('library.notApplicableHint')}
          leading={<IconSquare icon="block" tone="neutral" />}
          value={status === 'not_applicable'}
          onChange={(value) => onChange({ field: 'not_applicable', value })}
        />
      </RowGroup>
      {datePicker.isOpen && (
        <DatePickerSheet
          mode="date"
          title={dueDateTitle}
          value={dueOn ? parseDate(dueOn) : new Date()}
          onChange={(date) => onChange({ field: 'due_date', value: formatCalendarDate(date) })}
          onClose={datePicker.close}
        />
      )}
    </>
  );
}
