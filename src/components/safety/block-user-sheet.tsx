import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useBlockUser } from '@/hooks/safety/use-blocks';
import { showToast } from '@/stores/toast';

interface BlockUserSheetProps {
  isOpen: boolean;
  onClose: () => void;
  user: { id: string; displayName: string };
  onBlocked?: () => void;
}

export function BlockUserSheet({ isOpen, onClose, user, onBlocked }: BlockUserSheetProps) {
  const { t } = useTranslation();
  const blockUser = useBlockUser();

  function finishBlock() {
    showToast(t('safety.blocked', { name: user.displayName }));
    onClose();
    onBlocked?.();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('safety.blockTitle', { name: user.displayName })}
      message={t('safety.blockMessage')}
      confirmLabel={t('safety.block')}
      isBusy={blockUser.isPending}
      onConfirm={() => blockUser.mutate({ path: { userId: user.id } }, { onSuccess: finishBlock })}
    />
  );
}
