import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { LIST_KEYBOARD_PROPS } from '@/components/ui/list-keyboard-props';
import { GUTTER } from '@/constants/theme';

interface ChatListProps<Item> {
  /** Oldest first. */
  items: Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  /** Called near the oldest item, to load earlier ones. */
  onStartReached?: () => void;
  /** The list scrolls to its end when this changes to a new value, such as the id of a message being sent. */
  scrollToEndKey?: string;
  /** For items that can be taller than the screen: the list goes to the start of the last one, not to its end. */
  isLastItemShownFromStart?: boolean;
}

/**
 * Opens at its last item and stays there as items arrive or the keyboard opens, unless the user has scrolled back. Put
 * it in a Screen with `isResizedByKeyboard`.
 */
export function ChatList<Item>({
  items,
  getKey,
  renderItem,
  header,
  footer,
  onStartReached,
  scrollToEndKey,
  isLastItemShownFromStart = false,
}: ChatListProps<Item>) {
  const listRef = useRef<LegendListRef>(null);

  const anchorIndex = isLastItemShownFromStart ? items.length - 1 : undefined;

  useEffect(() => {
    if (!scrollToEndKey) return;
    if (anchorIndex === undefined) void listRef.current?.scrollToEnd({ animated: false });
    else if (anchorIndex > 0)
      void listRef.current?.scrollToIndex({ index: anchorIndex, viewPosition: 0, animated: false });
  }, [scrollToEndKey, anchorIndex]);

  return (
    <LegendList
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => <View className="pb-1.5">{renderItem(item)}</View>}
      extraData={renderItem}
      estimatedItemSize={80}
      recycleItems={false}
      initialScrollIndex={anchorIndex ? { index: anchorIndex, viewPosition: 0 } : undefined}
      initialScrollAtEnd={!isLastItemShownFromStart}
      maintainScrollAtEnd={!isLastItemShownFromStart}
      maintainVisibleContentPosition
      onStartReached={onStartReached}
      {...LIST_KEYBOARD_PROPS}
      style={{ flex: 1 }}
      contentContainerStyle={{ paddingLeft: GUTTER, paddingRight: GUTTER }}
      ListHeaderComponent={<View className="gap-3 pb-2 pt-1">{header}</View>}
      ListFooterComponent={<View className="gap-3">{footer}</View>}
    />
  );
}
