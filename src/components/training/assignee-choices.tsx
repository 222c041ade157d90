import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '@/api/generated/types.gen';
import { Avatar } from '@/components/ui/avatar';
import { ChoiceRow } from '@/components/ui/choice-row';
import type { QueryState } from '@/components/ui/query-content';
import { QuerySectionList } from '@/components/ui/query-section-list';
import { toggleItem } from '@/lib/toggle-item';

interface AssigneeChoicesProps {
  query: QueryState<unknown>;
  members: Member[];
  /** User ids. */
  value: string[];
  onChange: (userIds: string[]) => void;
  error?: string;
  /** The form's other fields, which scroll with the list. */
  header: ReactNode;
  emptyState: ReactElement;
}

export function AssigneeChoices({ members, value, onChange, error, ...listProps }: AssigneeChoicesProps) {
  const { t } = useTranslation();
  const allUserIds = members.map(({ user }) => user.id);
  // A member who left while the form was open has no row to deselect.
  const selectedUserIds = value.filter((userId) => allUserIds.includes(userId));
  const isEveryoneSelected = selectedUserIds.length === allUserIds.length;
  const section = {
    key: 'assignees',
    title: t('training.assignees'),
    detail: t(isEveryoneSelected ? 'training.selectNone' : 'training.selectAll'),
    onDetailPress: () => onChange(isEveryoneSelected ? [] : allUserIds),
    error,
    note: t('training.assignHint'),
    items: members,
  };
  return (
    <QuerySectionList
      {...listProps}
      sections={[section]}
      estimatedItemSize={68}
      renderItem={({ user, role }) => (
        <ChoiceRow
          role="checkbox"
          label={user.displayName}
          description={t(`common.roles.${role}`)}
          leading={<Avatar name={user.displayName} />}
          isSelected={selectedUserIds.includes(user.id)}
          onPress={() => onChange(toggleItem(selectedUserIds, user.id))}
        />
      )}
    />
  );
}
