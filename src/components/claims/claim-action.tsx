import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { OwnClaim } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useWithdrawClaim } from '@/hooks/claims/use-withdraw-claim';
import { useDisclosure } from '@/hooks/common/use-disclosure';

const BUTTON_PROPS = { variant: 'secondary', size: 'small' } as const;

function WithdrawClaimButton({ claimId }: { claimId: string }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const withdrawClaim = useWithdrawClaim();
  return (
    <>
      <Button {...BUTTON_PROPS} label={t('claims.withdraw')} onPress={sheet.open} />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('claims.withdrawTitle')}
        message={t('claims.withdrawMessage')}
        confirmLabel={t('claims.withdrawConfirm')}
        isBusy={withdrawClaim.isPending}
        onConfirm={() => withdrawClaim.mutate({ path: { claimId } }, { onSettled: sheet.close })}
      />
    </>
  );
}

/** The next step for a claim: withdraw it, have the license checked, or claim again. */
export function ClaimAction({ claim, facilityId }: { claim: OwnClaim; facilityId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (claim.status === 'pending') return <WithdrawClaimButton claimId={claim.id} />;
  const isConfirmed = claim.status === 'confirmed';
  return (
    <Button
      {...BUTTON_PROPS}
      icon={isConfirmed ? 'license' : 'refresh'}
      label={t(isConfirmed ? 'claims.licenseCheck.title' : 'claims.claimAgain')}
      onPress={() => navigation.navigate(isConfirmed ? 'LicenseCheck' : 'ClaimForm', { facilityId })}
    />
  );
}
