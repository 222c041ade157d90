import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_SHADOW } from '@/constants/theme';
import { joinClassNames } from '@/lib/class-names';
import { getToastClearance } from '@/lib/toast-clearance';
import { useDevice } from '@/providers/environment-context';
import { useBottomBars } from '@/stores/bottom-bars';
import { useOpenSheetCount } from '@/stores/open-sheets';
import { hideToast, TOAST_DURATIONS_MS, useCurrentToast, type Toast } from '@/stores/toast';

import { Icon } from './icon';
import { Text } from './text';

const MARGIN = 10;

/** Above the keyboard and the bottom bars. A sheet has its buttons there, so the toast is at the top while one is open. */
function ToastArea({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const bars = useBottomBars((state) => state.bars);
  const isSheetOpen = useOpenSheetCount((count) => count > 0);
  const { aboveEdge, aboveKeyboard } = getToastClearance(bars, insets.bottom, height);
  return (
    <View
      className={joinClassNames('pointer-events-none absolute inset-x-5', !isSheetOpen && 'justify-end')}
      style={{ top: insets.top + MARGIN, bottom: aboveEdge + MARGIN }}
    >
      <KeyboardStickyView enabled={!isSheetOpen} offset={{ opened: aboveEdge - aboveKeyboard }}>
        {children}
      </KeyboardStickyView>
    </View>
  );
}

function ToastMessage({ message, tone }: Toast) {
  const isFailure = tone === 'danger';
  const textColor = isFailure ? 'surface' : 'on-inverse';
  return (
    <View
      role="status"
      className={joinClassNames(
        'max-w-full flex-row items-center gap-2 self-center rounded-hero py-3 pe-5 ps-4',
        isFailure ? 'bg-danger' : 'bg-inverse-raised',
      )}
      style={FLOATING_SHADOW}
    >
      <Icon name={isFailure ? 'error' : 'checkCircle'} color={isFailure ? textColor : 'accent'} />
      <Text variant="detail" weight="semibold" color={textColor} className="min-w-0 shrink">
        {message}
      </Text>
    </View>
  );
}

export function ToastHost() {
  const toast = useCurrentToast((state) => state.toast);
  const { haptics } = useDevice();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast.tone === 'success') haptics.playSuccess();
    else haptics.playError();
    const timer = setTimeout(hideToast, TOAST_DURATIONS_MS[toast.tone]);
    return () => {
      clearTimeout(timer);
    };
  }, [toast, haptics]);

  return (
    <ToastArea>
      {toast && (
        <Animated.View entering={FadeInDown.duration(180)} exiting={FadeOut.duration(120)}>
          <ToastMessage {...toast} />
        </Animated.View>
      )}
    </ToastArea>
  );
}
