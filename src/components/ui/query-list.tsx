import { LegendList } from '@legendapp/list/react-native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type Role } from 'react-native';

import { useContentPadding } from '@/hooks/common/use-content-padding';
import { useRefreshControl } from '@/hooks/common/use-refresh-control';

import { Button } from './button';
import { LIST_KEYBOARD_PROPS } from './list-keyboard-props';
import { getVisibleData, QueryFallback, RefreshFailureBanner, type QueryState } from './query-content';
import { Spinner } from './spinner';

/**
 * In points beyond the screen, until a recycled list scrolls and gets the default of 250. New results then render only
 * the rows in view. It exceeds the gap between rows, so a screen reader always reaches a row that scrolls the list.
 */
const UNSCROLLED_DRAW_DISTANCE = 16;

export interface PagedQueryState<Data> extends QueryState<Data> {
  hasNextPage?: boolean;
  isFetching?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => unknown;
}

export interface QueryListProps<Item> {
  /** A plain or paged query whose data has `items`. */
  query: PagedQueryState<{ items: Item[] }>;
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
  role?: Role;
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
  role,
}: QueryListProps<Item>) {
  const { t } = useTranslation();
  const padding = useContentPadding();
  const refreshControl = useRefreshControl();
  const [isScrolled, setIsScrolled] = useState(false);
  const items = getVisibleData(query)?.items;
  const { hasNextPage, isFetching, fetchNextPage } = query;

  function requestNextPage() {
    if (hasNextPage && !isFetching) fetchNextPage?.();
  }

  return (
    <LegendList
      role={role}
      data={items ?? []}
      keyExtractor={getKey}
      renderItem={({ item }) => (isContiguous ? renderItem(item) : <View className="pb-3">{renderItem(item)}</View>)}
      extraData={renderItem}
      estimatedItemSize={estimatedItemSize}
      recycleItems={isRecycled}
      drawDistance={isRecycled && !isScrolled ? UNSCROLLED_DRAW_DISTANCE : undefined}
      onScroll={isRecycled ? ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0) : undefined}
      onEndReached={requestNextPage}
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
          {hasNextPage &&
            (isFetching ? (
              <Spinner />
            ) : (
              <Button variant="surface" label={t('common.showMore')} onPress={requestNextPage} />
            ))}
          {footer}
        </View>
      }
    />
  );
}
