import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ClaimCase } from '@/api/generated/types.gen';
import { QueryScreen } from '@/components/ui/query-screen';
import { StateRecord } from '@/components/claims/state-record';
import { ClaimEvidence } from '@/components/moderation/claim-evidence';
import { RequestCaseFrame } from '@/components/moderation/request-case-frame';
import { VerifiedDateField } from '@/components/moderation/verified-date-field';
import { Banner } from '@/components/ui/banner';
import { ChoiceRow } from '@/components/ui/choice-row';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Section } from '@/components/ui/section';
import { useDateFormat } from '@/hooks/common/use-date-format';
import { useClaimCase } from '@/hooks/moderation/use-claim-case';
import { useConfirmClaim } from '@/hooks/moderation/use-confirm-claim';
import type { RouteProps } from '@/navigation/route-params';

function ClaimReview({ claimCase, initialClaimId }: { claimCase: ClaimCase; initialClaimId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAge } = useDateFormat();
  const confirmClaim = useConfirmClaim();
  // An id, so that the sheet closes rather than switches claimant when a refresh removes the selected claim.
  const [confirmingId, setConfirmingId] = useState<string | null>(null);
  const [selectedId, setSelectedId] = useState(initialClaimId);
  const [verifiedLicenseExpires, setVerifiedLicenseExpires] = useState<string>();
  const { facility, owner, claims, verifiableDates } = claimCase;
  const claim = claims.find(({ id }) => id === selectedId) ?? claims[0];
  if (!claim) return null;
  const replacedOwner = owner?.id === claim.user.id ? null : owner;
  const actionKey = replacedOwner ? 'replaceOwner' : 'confirmClaim';
  const names = { name: claim.user.displayName, ownerName: owner?.displayName, facilityName: facility.name };
  const message = t(`moderation.actions.${actionKey}.message`, names);
  const licenseExpires = verifiedLicenseExpires ?? facility.licenseExpires;
  const isDatePassed = verifiableDates && licenseExpires && licenseExpires < verifiableDates.minimumDate;

  function closeSheet() {
    setConfirmingId(null);
  }

  return (
    <RequestCaseFrame
      kind="claim"
      request={claim}
      reviewCase={claimCase}
      approval={{ label: t(`moderation.actions.${actionKey}.label`), onPress: () => setConfirmingId(claim.id) }}
    >
      {owner && (
        <Banner
          tone={replacedOwner ? 'warning' : 'info'}
          icon="swap"
          message={t(replacedOwner ? 'moderation.claim.owned' : 'moderation.claim.transferred', {
            ...names,
            email: owner.email,
          })}
        />
      )}
      {claims.length > 1 && (
        <Section title={t('moderation.competingClaims', { count: claims.length })}>
          <View role="radiogroup" className="gap-2">
            {claims.map(({ id, user, claimantRole, createdAt }) => (
              <ChoiceRow
                key={id}
                role="radio"
                variant="card"
                label={user.displayName}
                description={`${t(`claims.roles.${claimantRole}`)} · ${formatAge(createdAt)}`}
                isSelected={id === claim.id}
                onPress={() => setSelectedId(id)}
              />
            ))}
          </View>
        </Section>
      )}
      <ClaimEvidence claim={claim} listedLicenseNumber={facility.licenseNumber} />
      <StateRecord facility={facility} hasContactDetails />
      <VerifiedDateField dates={verifiableDates} value={verifiedLicenseExpires} onChange={setVerifiedLicenseExpires} />
      <ConfirmSheet
        isOpen={confirmingId === claim.id}
        onClose={closeSheet}
        title={t(`moderation.actions.${actionKey}.title`, names)}
        message={isDatePassed ? `${message}\n\n${t('moderation.claim.datePassed')}` : message}
        confirmLabel={t(`moderation.actions.${actionKey}.confirm`)}
        isDestructive={replacedOwner !== null}
        isBusy={confirmClaim.isPending}
        onConfirm={() =>
          confirmClaim.mutate(
            { path: { claimId: claim.id }, body: { verifiedLicenseExpires, replacedOwnerId: replacedOwner?.id } },
            { onSuccess: () => navigation.goBack(), onSettled: closeSheet },
          )
        }
      />
    </RequestCaseFrame>
  );
}

export function ClaimCaseScreen({ route }: RouteProps<'ClaimCase'>) {
  const { t } = useTranslation();
  const { caseId } = route.params;
  const query = useClaimCase(caseId);
  return (
    <QueryScreen title={t('moderation.caseTitles.claim')} query={query}>
      {(claimCase) => <ClaimReview claimCase={claimCase} initialClaimId={caseId} />}
    </QueryScreen>
  );
}
