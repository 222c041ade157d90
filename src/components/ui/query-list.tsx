import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useContentPadding } from '@/hooks/common/use-content-padding';
import { useRefreshControl } from '@/hooks/common/use-refresh-control';

import { Button } from './button';
import { LIST_KEYBOARD_PROPS } from './list-keyboard-props';
import { getVisibleData, QueryFallback, RefreshFailureBanner, type QueryState } from './query-content';
import { Spinner } from './spinner';

/** In points beyond the screen; the default is 250. A recycled row is ready sooner, and new results render fewer. */
const RECYCLED_DRAW_DISTANCE = 100;

interface ListQueryState<Item> extends QueryState<{ items: Item[] }> {
  hasNextPage?: boolean;
  isFetching?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => unknown;
}

interface QueryListProps<Item> {
  /** A plain or paged query whose data has `items`. */
  query: ListQueryState<Item>;
  renderItem: (item: Item) => ReactNode;
  getKey: (item: Item) => string;
  /** Scrolls with the list, and stays through its loading, empty and failure states. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Omitted for a list that always has items. */
  emptyState?: ReactElement;
  skeleton?: ReactNode;
  estimatedItemSize?: number;
  /** Leaves no gap between items, for rows that join into one card. */
  isContiguous?: boolean;
  /** Gives a mounted row another item, which is much faster than a new row. No state of a row may outlive its item. */
  isRecycled?: boolean;
}

/** A virtualized list with pull to refresh, paging, and the loading, empty and failure states. */
export function QueryList<Item>({
  query,
  renderItem,
  getKey,
  header,
  footer,
  emptyState,
  skeleton,
  estimatedItemSize = 120,
  isContiguous = false,
  isRecycled = false,
}: QueryListProps<Item>) {
  const { t } = useTranslation();
  const padding = useContentPadding();
  const refreshControl = useRefreshControl();
  const items = getVisibleData(query)?.items;

  function fetchNextPage() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage?.();
  }

  return (
    <LegendList
      data={items ?? []}
      keyExtractor={getKey}
      renderItem={({ item }) => <View className={isContiguous ? undefined : 'pb-3'}>{renderItem(item)}</View>}
      extraData={renderItem}
      estimatedItemSize={estimatedItemSize}
      recycleItems={isRecycled}
      drawDistance={isRecycled ? RECYCLED_DRAW_DISTANCE : undefined}
      onEndReached={fetchNextPage}
      refreshControl={refreshControl}
      {...LIST_KEYBOARD_PROPS}
      style={{ flex: 1 }}
      contentContainerStyle={padding}
      ListHeaderComponent={
        <View className={header ? 'gap-3 pb-3' : 'gap-3'}>
          {header}
          {items && !query.isFetchNextPageError && <RefreshFailureBanner query={query} />}
        </View>
      }
      ListEmptyComponent={items ? emptyState : <QueryFallback query={query} skeleton={skeleton} />}
      ListFooterComponent={
        <View className="gap-3">
          {query.hasNextPage &&
            (query.isFetching ? (
              <Spinner />
            ) : (
              <Button variant="surface" label={t('common.showMore')} onPress={fetchNextPage} />
            ))}
          {footer}
        </View>
      }
    />
  );
}
