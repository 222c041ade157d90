import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListingGrant } from '@/api/generated/types.gen';
import { ListingGrantCard } from '@/components/listings/listing-grant-card';
import { RevokeGrantSheet } from '@/components/listings/revoke-grant-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { getVisibleData } from '@/components/ui/query-content';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useListingGrants } from '@/hooks/listings/use-listing-grants';
import type { RouteProps } from '@/navigation/route-params';

export function ListingGrantsScreen({ route }: RouteProps<'ListingGrants'>) {
  const { t } = useTranslation();
  const query = useListingGrants(route.params.facilityId);
  const [selectedGrant, setSelectedGrant] = useState<ListingGrant | null>(null);
  const grantList = getVisibleData(query);
  return (
    <Screen
      title={t('listings.grants.title')}
      subtitle={grantList?.facilityName}
      offlineDetail={t('listings.grants.needsConnection')}
    >
      <QueryList
        query={query}
        getKey={(grant) => grant.id}
        renderItem={(grant) => <ListingGrantCard grant={grant} onRevoke={() => setSelectedGrant(grant)} />}
        footer={
          grantList?.items[0] && (
            <Text variant="detail" color="muted">
              {t('listings.grants.note')}
            </Text>
          )
        }
        skeleton={<CardsSkeleton cardCount={2} lineCount={1} />}
        emptyState={
          <EmptyState
            illustration="locked"
            title={t('listings.grants.emptyTitle')}
            message={t('listings.grants.emptyMessage')}
          />
        }
      />
      {selectedGrant && <RevokeGrantSheet grant={selectedGrant} onClose={() => setSelectedGrant(null)} />}
    </Screen>
  );
}
