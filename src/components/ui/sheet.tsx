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

import { IconButton } from './icon-button';
import { Text } from './text';

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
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

/** Keeps VoiceOver inside the sheet. */
function SheetContainer({ children }: PropsWithChildren) {
  return (
    <View accessibilityViewIsModal className="pointer-events-box-none absolute inset-0">
      {children}
    </View>
  );
}

function OpenSheet({ onClose, title, children }: Omit<SheetProps, 'isOpen'> & { children: ReactNode }) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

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
export function Sheet({ isOpen, ...props }: SheetProps & { children: ReactNode }) {
  return isOpen ? <OpenSheet {...props} /> : null;
}
