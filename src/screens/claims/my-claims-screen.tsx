import { useTranslation } from 'react-i18next';

import type { OwnFacilityClaim } from '@/api/generated/types.gen';
import { OwnClaimCard } from '@/components/claims/own-claim-card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { useOwnClaims } from '@/hooks/claims/use-own-claims';
import { useOpenTab } from '@/hooks/common/use-open-tab';

export function MyClaimsScreen() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const query = useOwnClaims();

  function openDirectory() {
    openTab('Directory');
  }

  function isLatestClaim({ id, facility }: OwnFacilityClaim): boolean {
    return query.data?.items.find((claim) => claim.facility.id === facility.id)?.id === id;
  }

  return (
    <Screen
      title={t('claims.title')}
      action={<IconButton icon="add" label={t('workspaces.addFacility')} onPress={openDirectory} />}
    >
      <QueryList
        query={query}
        getKey={(claim) => claim.id}
        renderItem={(claim) => <OwnClaimCard claim={claim} isLatest={isLatestClaim(claim)} />}
        estimatedItemSize={230}
        skeleton={<CardsSkeleton cardCount={3} lineCount={3} />}
        emptyState={
          <EmptyState
            illustration="house"
            title={t('claims.emptyTitle')}
            message={t('claims.emptyMessage')}
            action={{ label: t('workspaces.findFacility'), onPress: openDirectory }}
          />
        }
      />
    </Screen>
  );
}
