import { useTranslation } from 'react-i18next';

import type { Assignment } from '@/api/generated/types.gen';
import { Avatar } from '@/components/ui/avatar';
import { useDateFormat } from '@/hooks/common/use-date-format';

import { AssignmentRow } from './assignment-row';

export function AssigneeRow({ assignment, onPress }: { assignment: Assignment; onPress?: () => void }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const name = assignment.assignee?.displayName ?? t('common.formerMember');
  return (
    <AssignmentRow
      assignment={assignment}
      title={name}
      leading={<Avatar name={name} />}
      details={[assignment.completedAt && formatDate(assignment.completedAt)]}
      onPress={onPress}
    />
  );
}
