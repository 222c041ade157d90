import { useTranslation } from 'react-i18next';

import type { ListingGrant } from '@/api/generated/types.gen';
import { Banner } from '@/components/ui/banner';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useRevokeListingGrant } from '@/hooks/listings/use-listing-grants';
import { showToast } from '@/stores/toast';

export function RevokeGrantSheet({ grant, onClose }: { grant: ListingGrant; onClose: () => void }) {
  const { t } = useTranslation();
  const revokeGrant = useRevokeListingGrant();
  const name = grant.displayName;

  function handleSuccess() {
    showToast(t('listings.grants.revoked', { name }));
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t('listings.grants.revokeTitle', { name })}
      message={t(grant.memberRole ? 'listings.grants.revokeMemberMessage' : 'listings.grants.revokeMessage')}
      confirmLabel={t('listings.grants.revoke')}
      isBusy={revokeGrant.isPending}
      onConfirm={() => revokeGrant.mutate({ path: { grantId: grant.id } }, { onSuccess: handleSuccess })}
    >
      {grant.isListingAuthor && <Banner tone="warning" icon="warning" message={t('listings.grants.authorWarning')} />}
    </ConfirmSheet>
  );
}
