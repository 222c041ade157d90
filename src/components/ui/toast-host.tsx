import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_SHADOW } from '@/constants/theme';
import { useDevice } from '@/providers/environment-context';
import { hideToast, useCurrentToast } from '@/stores/toast';

import { Icon } from './icon';
import { Text } from './text';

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

  return (
    <View className="pointer-events-none absolute inset-x-5" style={{ top: insets.top + 8 }}>
      {toast && (
        <Animated.View entering={FadeInUp.duration(180)} exiting={FadeOut.duration(120)}>
          <View
            role="status"
            className="flex-row items-center gap-2.5 rounded-control bg-inverse px-4 py-3.5"
            style={FLOATING_SHADOW}
          >
            <Icon
              name={toast.tone === 'success' ? 'checkCircle' : 'error'}
              color={toast.tone === 'success' ? 'accent' : 'on-inverse'}
            />
            <Text variant="detail" weight="semibold" color="on-inverse" className="flex-1">
              {toast.message}
            </Text>
          </View>
        </Animated.View>
      )}
    </View>
  );
}
