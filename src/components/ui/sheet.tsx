import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/constants/theme';
import { useAppearance } from '@/providers/appearance-provider';
import { registerOpenSheet } from '@/stores/open-sheets';

import { IconButton } from './icon-button';
import { Text } from './text';

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
}

interface SheetContentProps {
  children: ReactNode;
  /** Turn it off for content that handles vertical drags itself, such as a picker wheel. */
  isDraggable?: boolean;
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      accessibilityHint=""
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

/** Keeps VoiceOver inside the sheet. For TalkBack, the navigator hides its screens. */
function SheetContainer({ children }: PropsWithChildren) {
  return (
    <View accessibilityViewIsModal className="pointer-events-box-none absolute inset-0">
      {children}
    </View>
  );
}

function OpenSheet({ onClose, title, children, isDraggable = true }: Omit<SheetProps, 'isOpen'> & SheetContentProps) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    const modal = modalRef.current;
    modal?.present();
    // Without `dismiss`, a sheet that unmounts before its first layout still opens, and a touch can stop its closing.
    return () => modal?.dismiss();
  }, []);

  useEffect(() => registerOpenSheet(), []);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => {
      subscription.remove();
    };
  }, [onClose]);

  return (
    <BottomSheetModal
      ref={modalRef}
      // The library also reports the end of the closing animation, when the caller may have opened another sheet.
      onDismiss={() => {
        if (modalRef.current) onClose();
      }}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      stackBehavior="push"
      enableContentPanningGesture={isDraggable}
      topInset={insets.top + 24}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={null}
      handleComponent={null}
      style={{ backgroundColor: colors.surface, borderTopLeftRadius: 28, borderTopRightRadius: 28, overflow: 'hidden' }}
    >
      <BottomSheetScrollView
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: insets.bottom + GUTTER }}
      >
        <View role="dialog" aria-label={title} className="gap-3">
          <View className="mt-2.5 h-1 w-10 self-center rounded-full bg-divider" />
          <View className="flex-row items-center gap-3">
            <Text variant="subtitle" role="heading" className="min-w-0 flex-1">
              {title}
            </Text>
            <IconButton icon="close" variant="secondary" label={t('common.close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** A bottom sheet as tall as its content. Text input belongs on a screen, not in a sheet. */
export function Sheet({ isOpen, ...props }: SheetProps & SheetContentProps) {
  return isOpen ? <OpenSheet {...props} /> : null;
}
