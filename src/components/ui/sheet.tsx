import { BottomSheetFlatList, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type Role } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/constants/theme';

import { IconButton } from './icon-button';
import { SheetModal, type SheetModalProps } from './sheet-modal';
import { Text } from './text';

/** Rows of 52 points that fill the tallest phone, so that a sheet opens at its final height. */
const INITIAL_ROW_COUNT = 18;
/** The rendered range, in heights of the sheet. */
const WINDOW_SIZE = 5;

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
}

function useSheetPadding() {
  return { paddingHorizontal: GUTTER, paddingBottom: useSafeAreaInsets().bottom + GUTTER };
}

function TitledContent({ title, onClose, children }: Omit<SheetProps, 'isOpen'> & { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      <View className="mt-2.5 h-1 w-10 self-center rounded-full bg-divider" />
      <View className="flex-row items-center gap-3">
        <Text variant="subtitle" role="heading" className="min-w-0 flex-1">
          {title}
        </Text>
        <IconButton icon="close" variant="secondary" label={t('common.close')} onPress={onClose} />
      </View>
      {children}
    </View>
  );
}

interface ScrollSheetProps extends SheetProps, Pick<SheetModalProps, 'isDraggable'> {
  children: ReactNode;
}

/** A bottom sheet as tall as its content. Text input belongs on a screen, not in a sheet. */
export function Sheet({ isOpen, isDraggable, children, ...props }: ScrollSheetProps) {
  const padding = useSheetPadding();
  if (!isOpen) return null;
  return (
    <SheetModal {...props} isDraggable={isDraggable}>
      <BottomSheetScrollView contentContainerStyle={padding}>
        <TitledContent {...props}>{children}</TitledContent>
      </BottomSheetScrollView>
    </SheetModal>
  );
}

interface ListSheetProps<Item> extends SheetProps {
  header?: ReactNode;
  items: Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  role?: Role;
}

/** A Sheet whose rows are virtualized. Legend List cannot size a sheet: it renders no row until it has a height. */
export function ListSheet<Item>({ isOpen, header, items, getKey, renderItem, role, ...props }: ListSheetProps<Item>) {
  const padding = useSheetPadding();
  if (!isOpen) return null;
  return (
    <SheetModal {...props}>
      <BottomSheetFlatList
        role={role}
        data={items}
        keyExtractor={getKey}
        renderItem={({ item }) => renderItem(item)}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={WINDOW_SIZE}
        contentContainerStyle={padding}
        ListHeaderComponent={<TitledContent {...props}>{header}</TitledContent>}
        ListHeaderComponentStyle={{ paddingBottom: 12 }}
      />
    </SheetModal>
  );
}
