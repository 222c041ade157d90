import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_SHADOW } from '@/constants/theme';
import { joinClassNames } from '@/lib/class-names';
import { useDevice } from '@/providers/environment-context';
import { hideToast, useCurrentToast } from '@/stores/toast';

import { Icon } from './icon';
import { Text } from './text';

/** A toast shows under the header, where it hides neither the back button nor anything behind the keyboard. */
const HEADER_HEIGHT = 64;
const DURATIONS_MS = { success: 3000, danger: 6000 };

export function ToastHost() {
  const toast = useCurrentToast((state) => state.toast);
  const { haptics } = useDevice();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast.tone === 'success') haptics.playSuccess();
    else haptics.playError();
    const timer = setTimeout(hideToast, DURATIONS_MS[toast.tone]);
    return () => {
      clearTimeout(timer);
    };
  }, [toast, haptics]);

  const isFailure = toast?.tone === 'danger';
  const textColor = isFailure ? 'surface' : 'on-inverse';
  return (
    <View className="pointer-events-none absolute inset-x-5 items-center" style={{ top: insets.top + HEADER_HEIGHT }}>
      {toast && (
        <Animated.View entering={FadeInUp.duration(180)} exiting={FadeOut.duration(120)} style={{ maxWidth: '100%' }}>
          <View
            role="status"
            className={joinClassNames(
              'flex-row items-center gap-2 rounded-hero py-3 pe-5 ps-4',
              isFailure ? 'bg-danger' : 'bg-inverse-raised',
            )}
            style={FLOATING_SHADOW}
          >
            <Icon name={isFailure ? 'error' : 'checkCircle'} color={isFailure ? textColor : 'accent'} />
            <Text variant="detail" weight="semibold" color={textColor} className="min-w-0 shrink">
              {toast.message}
            </Text>
          </View>
        </Animated.View>
      )}
    </View>
  );
}
