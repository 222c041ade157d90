import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useSignOut, type SignOutScope } from '@/hooks/auth/use-sign-out';
import { useAccountStore } from '@/hooks/common/use-account-store';
import { useQueuedEditCount } from '@/hooks/common/use-edit-queue';
import { DRAFTS } from '@/stores/drafts';
import { OUTBOX } from '@/stores/outbox';

interface SignOutSheetProps {
  /** Null while the sheet is closed. */
  scope: SignOutScope | null;
  onClose: () => void;
}

export function SignOutSheet({ scope, onClose }: SignOutSheetProps) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const unsentCount = useQueuedEditCount();
  const [{ messages }] = useAccountStore(OUTBOX);
  const [{ texts }] = useAccountStore(DRAFTS);
  const draftCount = messages.length + Object.values(texts).filter((text) => text.trim() !== '').length;
  return (
    <ConfirmSheet
      isOpen={scope !== null}
      onClose={onClose}
      title={t(scope === 'everywhere' ? 'settings.signOutEverywhereTitle' : 'account.signOutTitle')}
      message={t('account.signOutMessage')}
      confirmLabel={t('account.signOut')}
      isBusy={signOut.isPending}
      onConfirm={() => signOut.mutate(scope ?? 'here')}
    >
      {unsentCount > 0 && (
        <Banner tone="warning" icon="warning" message={t('account.unsentChanges', { count: unsentCount })} />
      )}
      {draftCount > 0 && (
        <Banner tone="warning" icon="message" message={t('account.unsentDrafts', { count: draftCount })} />
      )}
    </ConfirmSheet>
  );
}
