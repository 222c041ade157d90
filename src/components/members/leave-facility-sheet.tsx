import { useTranslation } from 'react-i18next';

import type { OwnMembership } from '@/api/generated/types.gen';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useLeaveWorkspace } from '@/hooks/members/use-member-mutations';
import { showToast } from '@/stores/toast';

interface LeaveFacilitySheetProps {
  membership: OwnMembership;
  onClose: () => void;
  onLeft?: () => void;
}

export function LeaveFacilitySheet({ membership, onClose, onLeft }: LeaveFacilitySheetProps) {
  const { t } = useTranslation();
  const leaveWorkspace = useLeaveWorkspace();
  const { name } = membership.facility;

  function handleSuccess() {
    showToast(t('members.left', { name }));
    onClose();
    onLeft?.();
  }

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t('members.leaveTitle', { name })}
      message={t('members.leaveMessage')}
      confirmLabel={t('members.leave')}
      isBusy={leaveWorkspace.isPending}
      onConfirm={() =>
        leaveWorkspace.mutate({ path: { workspaceId: membership.workspaceId } }, { onSuccess: handleSuccess })
      }
    />
  );
}
