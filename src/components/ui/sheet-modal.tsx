import { BottomSheetBackdrop, BottomSheetModal, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppearance } from '@/providers/appearance-provider';
import { registerOpenSheet } from '@/stores/open-sheets';

export interface SheetModalProps {
  title: string;
  onClose: () => void;
  /** One scrollable of @gorhom/bottom-sheet. The modal takes the height of its content. */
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

/** The surface of a sheet, open for as long as it is mounted. */
export function SheetModal({ title, onClose, children, isDraggable = true }: SheetModalProps) {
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
      <View role="dialog" aria-label={title} className="shrink grow">
        {children}
      </View>
    </BottomSheetModal>
  );
}
