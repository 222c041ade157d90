import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Facility } from '@/api/generated/types.gen';
import { BedFilterChip } from '@/components/directory/bed-filter-chip';
import { CountyFilterChip } from '@/components/directory/county-filter-chip';
import { FacilityCard } from '@/components/directory/facility-card';
import { SpecialtyFilterChip } from '@/components/directory/specialty-filter-chip';
import { Banner } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import { FilterChipRow } from '@/components/ui/filter-chip';
import { IconButton } from '@/components/ui/icon-button';
import { LastSyncedText } from '@/components/ui/last-synced-text';
import { QueryList } from '@/components/ui/query-list';
import { RootScreen } from '@/components/ui/screen';
import { SearchInput } from '@/components/ui/search-input';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { useDateFormat } from '@/hooks/common/use-date-format';
import { useCountyCounts } from '@/hooks/directory/use-county-counts';
import { useFacilitySearch } from '@/hooks/directory/use-facility-search';
import type { DirectorySearch } from '@/lib/search-directory';

function renderFacility(facility: Facility) {
  return <FacilityCard facility={facility} />;
}

function SearchStatus({ query, isLoadingNewResults, isFallback, syncedAtMs }: ReturnType<typeof useFacilitySearch>) {
  const { t } = useTranslation();
  if (!query.data?.listAsOf) return null;
  return (
    <>
      {isFallback && (
        <Banner
          tone="warning"
          icon="warning"
          message={t('directory.serverUnavailable')}
          action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
        />
      )}
      <View className="min-h-5 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="caption" color="muted" aria-live="polite">
          {t('directory.facilityCount', { count: query.data.totalCount })}
        </Text>
        {isLoadingNewResults ? <Spinner /> : <LastSyncedText syncedAtMs={syncedAtMs} />}
      </View>
      {query.data.isApproximate && <Banner icon="search" message={t('directory.closeMatches')} />}
    </>
  );
}

export function DirectoryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useDateFormat();
  const [search, setSearch] = useState<DirectorySearch>({});
  const countyCounts = useCountyCounts();
  const result = useFacilitySearch(search);
  const listAsOf = result.query.data?.listAsOf;

  function updateSearch(changes: DirectorySearch) {
    setSearch((previous) => ({ ...previous, ...changes }));
  }

  const emptyState = listAsOf ? (
    <EmptyState
      illustration="search"
      title={t('directory.noMatchesTitle')}
      message={t(search.specialty?.length ? 'directory.noSpecialtyMatchesMessage' : 'directory.noMatchesMessage')}
      action={{ label: t('directory.clearAll'), variant: 'surface', onPress: () => setSearch({}) }}
    />
  ) : (
    <EmptyState
      illustration="house"
      title={t('directory.noListTitle')}
      message={t('directory.noListMessage')}
      action={{ label: t('common.retry'), variant: 'surface', onPress: () => void result.query.refetch() }}
    />
  );

  return (
    <RootScreen
      title={t('common.tabs.Directory')}
      subtitle={listAsOf ? t('directory.listAsOf', { date: formatDate(listAsOf) }) : undefined}
      offlineDetail={t('directory.offlineDetail')}
      action={
        <IconButton
          icon="bookmark"
          label={t('directory.savedContacts')}
          onPress={() => navigation.navigate('SavedContacts')}
        />
      }
    >
      <QueryList<Facility>
        query={result.query}
        getKey={({ id }) => id}
        renderItem={renderFacility}
        isRecycled
        emptyState={emptyState}
        header={
          <>
            <SearchInput
              label={t('directory.searchLabel')}
              value={search.query ?? ''}
              onChange={(query) => updateSearch({ query })}
            />
            <FilterChipRow>
              <CountyFilterChip
                value={search.county}
                counts={countyCounts}
                onChange={(county) => updateSearch({ county })}
              />
              <BedFilterChip value={search} onChange={updateSearch} />
              <SpecialtyFilterChip
                value={search.specialty ?? []}
                onChange={(specialty) => updateSearch({ specialty })}
              />
            </FilterChipRow>
            <SearchStatus {...result} />
          </>
        }
      />
    </RootScreen>
  );
}
