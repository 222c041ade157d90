import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';
import { useDateFormat } from '@/hooks/common/use-date-format';
import type { ChecklistState } from '@/lib/checklist-state';

/** One line on an item's state, such as "Andre Baptiste · Jan 4" or "Was due Jan 7 · repeats". */
export function ChecklistCaption({ state, isRecurring }: { state: ChecklistState; isRecurring: boolean }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { status, dueOn, editorName, editedAt, isWaiting } = state;
  const isOverdue = status === 'overdue';
  const editor = editorName ?? t('common.formerMember');
  const openText = dueOn
    ? t(isOverdue ? 'library.wasDue' : 'library.due', { date: formatDate(dueOn) })
    : t('library.noDueDate');
  const [lead, detail] = {
    done: [editor, editedAt && formatDate(editedAt)],
    not_applicable: [t('library.statuses.not_applicable'), editor],
    to_do: [openText, isRecurring && t('library.repeats')],
    overdue: [openText, isRecurring && t('library.repeats')],
  }[status];
  const shownDetail = isWaiting ? t('library.waiting') : detail;
  return (
    <Text variant="caption" color="muted">
      <Text variant="caption" color={isOverdue ? 'danger' : 'muted'} weight={isOverdue ? 'bold' : 'regular'}>
        {lead}
      </Text>
      {shownDetail ? ` · ${shownDetail}` : null}
    </Text>
  );
}
