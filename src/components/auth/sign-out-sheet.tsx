import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useSignOut } from '@/hooks/auth/use-sign-out';
import { useQueuedEditCount } from '@/hooks/common/use-edit-queue';

export function SignOutSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const unsentCount = useQueuedEditCount();
  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('account.signOutTitle')}
      message={t('account.signOutMessage')}
      confirmLabel={t('account.signOut')}
      isBusy={signOut.isPending}
      onConfirm={() => signOut.mutate('here')}
    >
      {unsentCount > 0 && (
        <Banner tone="warning" icon="warning" message={t('account.unsentChanges', { count: unsentCount })} />
      )}
    </ConfirmSheet>
  );
}
