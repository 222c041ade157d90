import { useTranslation } from 'react-i18next';

import type { Member } from '@/api/generated/types.gen';
import { Avatar } from '@/components/ui/avatar';
import { RowGroup } from '@/components/ui/card';
import { ChoiceRow } from '@/components/ui/choice-row';
import { FieldErrorText } from '@/components/ui/field';
import { Section } from '@/components/ui/section';
import { toggleItem } from '@/lib/toggle-item';

interface AssigneeChoicesProps {
  members: Member[];
  /** User ids. */
  value: string[];
  onChange: (userIds: string[]) => void;
  error?: string;
}

export function AssigneeChoices({ members, value, onChange, error }: AssigneeChoicesProps) {
  const { t } = useTranslation();
  const allUserIds = members.map(({ user }) => user.id);
  // A member who left while the form was open has no row to deselect.
  const selectedUserIds = value.filter((userId) => allUserIds.includes(userId));
  const isEveryoneSelected = selectedUserIds.length === allUserIds.length;
  return (
    <Section
      title={t('training.assignees')}
      detail={t(isEveryoneSelected ? 'training.selectNone' : 'training.selectAll')}
      onDetailPress={() => onChange(isEveryoneSelected ? [] : allUserIds)}
    >
      {error ? <FieldErrorText message={error} /> : null}
      <RowGroup>
        {members.map(({ user, role }) => (
          <ChoiceRow
            key={user.id}
            role="checkbox"
            label={user.displayName}
            description={t(`common.roles.${role}`)}
            leading={<Avatar name={user.displayName} />}
            isSelected={selectedUserIds.includes(user.id)}
            onPress={() => onChange(toggleItem(selectedUserIds, user.id))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
