import { useTranslation } from 'react-i18next';

import { FacilityClaimSection } from '@/components/claims/facility-claim-section';
import { ContactToggleProvider } from '@/components/directory/contact-toggle-provider';
import { FacilityActions } from '@/components/directory/facility-actions';
import { FacilitySummary } from '@/components/directory/facility-summary';
import { LicenseSection } from '@/components/directory/license-section';
import { SaveContactButton } from '@/components/directory/save-contact-button';
import { ShareFacilitySheet } from '@/components/directory/share-facility-sheet';
import { ListingAccessCard } from '@/components/listings/listing-access-card';
import { ListingSection } from '@/components/listings/listing-section';
import { IconButton } from '@/components/ui/icon-button';
import { LastSyncedText } from '@/components/ui/last-synced-text';
import { getVisibleData, QueryContent, RefreshFailureBanner } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { useProfile } from '@/hooks/account/use-profile';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useFacility } from '@/hooks/directory/use-facility';
import { useListingState } from '@/hooks/listings/use-listing-state';
import type { RouteProps } from '@/navigation/route-params';

export function FacilityDetailScreen({ route }: RouteProps<'FacilityDetail'>) {
  const { t } = useTranslation();
  const { facilityId } = route.params;
  const query = useFacility(facilityId);
  const listingQuery = useListingState(facilityId);
  // An owner usually opens a facility to claim it, so the claim comes before the details.
  const isOwnerMode = useProfile().mode === 'owner';
  const shareSheet = useDisclosure();
  const shownFacility = getVisibleData(query);
  const listingState = listingQuery.data;
  return (
    <Screen
      title={t('directory.detailTitle')}
      offlineDetail={t('directory.offlineDetail')}
      footer={shownFacility && <FacilityActions facility={shownFacility} />}
      action={
        shownFacility && (
          <>
            <IconButton icon="share" label={t('common.share')} onPress={shareSheet.open} />
            <ContactToggleProvider>
              <SaveContactButton facility={shownFacility} variant="surface" />
            </ContactToggleProvider>
          </>
        )
      }
    >
      <ScrollContent>
        <QueryContent query={query} skeleton={<CardsSkeleton cardCount={3} lineCount={3} />}>
          {(facility) => (
            <>
              <LastSyncedText syncedAtMs={query.syncedAtMs} />
              <FacilitySummary facility={facility} />
              {isOwnerMode && <FacilityClaimSection facility={facility} />}
              <LicenseSection facility={facility} />
              {listingState?.listing && <ListingSection listing={listingState.listing} />}
              {!isOwnerMode && <FacilityClaimSection facility={facility} />}
              {!query.error && <RefreshFailureBanner query={listingQuery} />}
              {listingState && <ListingAccessCard facilityId={facilityId} state={listingState} />}
              <ShareFacilitySheet facility={facility} isOpen={shareSheet.isOpen} onClose={shareSheet.close} />
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
