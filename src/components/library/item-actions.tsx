import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ChecklistChange, LibraryItem } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import type { ChecklistState } from '@/lib/checklist-state';

interface ItemActionsProps {
  item: LibraryItem;
  /** Given for a checklist item whose progress is known. */
  state: ChecklistState | undefined;
  facilityId: string | undefined;
  onChange: (change: ChecklistChange) => void;
}

export function ItemActions({ item, state, facilityId, onChange }: ItemActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDone = state?.status === 'done';
  const date = state?.dueOn ?? item.effectiveOn ?? undefined;
  return (
    <ButtonRow>
      <Button
        variant="surface"
        icon="alarm"
        className="grow"
        label={t('library.remindMe')}
        onPress={() =>
          navigation.navigate('ReminderEditor', { note: item.title, date, facilityId, path: `library/${item.id}` })
        }
      />
      {state && state.status !== 'not_applicable' && (
        <Button
          variant={isDone ? 'surface' : 'primary'}
          icon={isDone ? undefined : 'check'}
          className="grow"
          label={t(isDone ? 'library.markNotDone' : 'library.markDone')}
          onPress={() => onChange({ field: 'done', value: !isDone })}
        />
      )}
    </ButtonRow>
  );
}
