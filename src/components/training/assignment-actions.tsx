import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Assignment } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useChangeAssignmentDueDate, useRemoveAssignment } from '@/hooks/training/use-assignment-mutations';
import { showToast } from '@/stores/toast';

import { DueDateField } from './due-date-field';

/** What an owner or manager can do to an unfinished assignment. */
export function AssignmentActions({ assignment }: { assignment: Assignment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmation = useDisclosure();
  const changeDueDate = useChangeAssignmentDueDate();
  const removeAssignment = useRemoveAssignment();
  const path = { workspaceId: assignment.workspaceId, assignmentId: assignment.id };

  function saveDueDate(dueDate: string) {
    changeDueDate.mutate({ path, body: { dueDate } }, { onSuccess: () => showToast(t('training.dueDateChanged')) });
  }

  function handleRemoval() {
    showToast(t('training.removed'));
    navigation.goBack();
  }

  return (
    <>
      <DueDateField value={assignment.dueDate} onChange={saveDueDate} />
      <Button variant="danger" icon="delete" label={t('training.remove')} onPress={confirmation.open} />
      <ConfirmSheet
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        title={t('training.removeTitle')}
        message={t('training.removeMessage')}
        confirmLabel={t('training.remove')}
        isBusy={removeAssignment.isPending}
        onConfirm={() => removeAssignment.mutate({ path }, { onSuccess: handleRemoval, onSettled: confirmation.close })}
      />
    </>
  );
}
