import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Facility } from '@/api/generated/types.gen';
import { Banner } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import { FilterChipRow } from '@/components/ui/filter-chip';
import { LastSyncedText } from '@/components/ui/last-synced-text';
import { QueryList } from '@/components/ui/query-list';
import { SearchInput } from '@/components/ui/search-input';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { useCountyCounts } from '@/hooks/directory/use-county-counts';
import { useFacilitySearch } from '@/hooks/directory/use-facility-search';

import { BedFilterChip } from './bed-filter-chip';
import { CountyFilterChip, type CountyFilterChipProps } from './county-filter-chip';
import { FacilityCard } from './facility-card';
import { SpecialtyFilterChip } from './specialty-filter-chip';

type SearchResult = ReturnType<typeof useFacilitySearch>;

function renderFacility(facility: Facility) {
  return <FacilityCard facility={facility} />;
}

function SearchStatus({ query, isLoadingNewResults, isFallback, syncedAtMs }: SearchResult) {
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

function SearchEmptyState({ search, query, clearSearch }: SearchResult) {
  const { t } = useTranslation();
  return query.data?.listAsOf ? (
    <EmptyState
      illustration="search"
      title={t('directory.noMatchesTitle')}
      message={t(search.specialty?.length ? 'directory.noSpecialtyMatchesMessage' : 'directory.noMatchesMessage')}
      action={{ label: t('directory.clearAll'), variant: 'surface', onPress: clearSearch }}
    />
  ) : (
    <EmptyState
      illustration="house"
      title={t('directory.noListTitle')}
      message={t('directory.noListMessage')}
      action={{ label: t('common.retry'), variant: 'surface', onPress: () => void query.refetch() }}
    />
  );
}

function CountedCountyChip(props: CountyFilterChipProps) {
  return <CountyFilterChip {...props} counts={useCountyCounts()} />;
}

/** Holds the search, so that a keystroke renders nothing outside the list. */
export function FacilitySearchList() {
  const { t } = useTranslation();
  const result = useFacilitySearch();
  const { search, updateSearch } = result;
  return (
    <QueryList<Facility>
      query={result.query}
      getKey={({ id }) => id}
      renderItem={renderFacility}
      isRecycled
      emptyState={<SearchEmptyState {...result} />}
      header={
        <>
          <SearchInput
            label={t('directory.searchLabel')}
            value={search.query ?? ''}
            onChange={(query) => updateSearch({ query })}
          />
          <FilterChipRow>
            <CountedCountyChip value={search.county} onChange={(county) => updateSearch({ county })} />
            <BedFilterChip value={{ minBeds: search.minBeds, maxBeds: search.maxBeds }} onChange={updateSearch} />
            <SpecialtyFilterChip value={search.specialty ?? []} onChange={(specialty) => updateSearch({ specialty })} />
          </FilterChipRow>
          <SearchStatus {...result} />
        </>
      }
    />
  );
}
