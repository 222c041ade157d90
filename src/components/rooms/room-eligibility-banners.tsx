import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Facility, RoomIneligibilityReason } from '@/api/generated/types.gen';
import { Banner } from '@/components/ui/banner';
import { useIsOnline } from '@/hooks/common/use-is-online';
import { useOpenTab } from '@/hooks/common/use-open-tab';
import { useSelectedManagedMembership } from '@/hooks/members/use-managed-memberships';
import { listEligibleFacilities, useRoomEligibility } from '@/hooks/rooms/use-room-eligibility';

const NEXT_STEPS = {
  claim_pending: 'MyClaims',
  renewal_in_review: 'LicenseCheck',
  date_passed: 'LicenseCheck',
  license_expired: 'FacilityDetail',
  license_inactive: 'FacilityDetail',
} as const satisfies Record<RoomIneligibilityReason, string>;

function ReasonBanner({ facility, reason }: { facility: Facility; reason: RoomIneligibilityReason }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const screen = NEXT_STEPS[reason];

  function openNextStep() {
    if (screen === 'MyClaims') navigation.navigate(screen);
    else navigation.navigate(screen, { facilityId: facility.id });
  }

  return (
    <Banner
      tone={reason === 'claim_pending' ? 'info' : 'warning'}
      icon={reason === 'claim_pending' ? 'clock' : 'warning'}
      message={t(`rooms.reasons.${reason}`, { name: facility.name })}
      action={{ label: t(`rooms.nextSteps.${screen}`), onPress: openNextStep }}
    />
  );
}

/** A manager is not sent to claim the facility, since a confirmed claim would replace its owner. */
function NoClaimBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const membership = useSelectedManagedMembership();

  if (!membership) {
    const onPress = () => openTab('Directory');
    return <Banner message={t('rooms.claimRequired')} action={{ label: t('workspaces.findFacility'), onPress }} />;
  }
  const { id: facilityId, name } = membership.facility;
  if (membership.role === 'manager') return <Banner message={t('rooms.ownerRequired', { name })} />;
  return (
    <Banner
      message={t('rooms.ownClaimRequired', { name })}
      action={{ label: t('claims.claimFacility'), onPress: () => navigation.navigate('ClaimForm', { facilityId }) }}
    />
  );
}

/** Says why the user cannot post, with the next step. With `isExhaustive`, also when another facility is eligible. */
export function RoomEligibilityBanners({ isExhaustive = false }: { isExhaustive?: boolean }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: eligibility, isError, refetch } = useRoomEligibility();

  if (!eligibility) {
    const retry = { label: t('common.retry'), onPress: () => void refetch() };
    return isError && isOnline ? (
      <Banner tone="warning" icon="warning" message={t('rooms.eligibilityFailed')} action={retry} />
    ) : null;
  }
  if (eligibility.items.length === 0) return <NoClaimBanner />;
  if (!isExhaustive && listEligibleFacilities(eligibility).length > 0) return null;
  return eligibility.items.map(
    ({ facility, reason }) => reason && <ReasonBanner key={facility.id} facility={facility} reason={reason} />,
  );
}
