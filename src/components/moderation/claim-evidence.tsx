import { useTranslation } from 'react-i18next';

import type { PendingClaim } from '@/api/generated/types.gen';
import { FactRow } from '@/components/ui/fact-row';
import { Badge } from '@/components/ui/badge';

import { ProofPhotoCard } from './proof-photo-card';
import { RequesterCard } from './requester-card';

/** What the claimant typed and photographed, beside the state's license number. */
export function ClaimEvidence({ claim, listedLicenseNumber }: { claim: PendingClaim; listedLicenseNumber: string }) {
  const { t } = useTranslation();
  return (
    <>
      <RequesterCard request={claim}>
        <FactRow label={t('moderation.role')} value={t(`claims.roles.${claim.claimantRole}`)} />
        <FactRow label={t('moderation.claim.typedLicense')} value={claim.licenseNumber}>
          {claim.isLicenseNumberMatch ? (
            <Badge tone="success" icon="check" label={t('moderation.claim.licenseMatch')} />
          ) : (
            <Badge
              tone="danger"
              icon="warning"
              label={t('moderation.claim.licenseMismatch', { listedLicenseNumber })}
            />
          )}
        </FactRow>
      </RequesterCard>
      <ProofPhotoCard key={claim.id} claimId={claim.id} />
    </>
  );
}
