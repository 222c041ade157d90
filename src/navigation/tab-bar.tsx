import { TabBarLayoutCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomBarMeter } from '@/components/ui/bottom-bar-meter';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { IconName } from '@/constants/icons';
import { FLOATING_SHADOW } from '@/constants/theme';
import { joinClassNames } from '@/lib/class-names';
import { useAppearance } from '@/providers/appearance-provider';
import { useDevice } from '@/providers/environment-context';

import type { TabParams } from './route-params';

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Home: 'home',
  Directory: 'directory',
  Rooms: 'bed',
  Network: 'network',
  Study: 'study',
};

/** The floating capsule. With large text, only the selected tab has room for its label. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { isLargeText } = useAppearance();
  const reportLayout = use(TabBarLayoutCallbackContext);

  return (
    <View
      onLayout={({ nativeEvent }) => reportLayout?.(nativeEvent.layout)}
      className="pointer-events-box-none absolute inset-x-0 bottom-0 px-3.5"
      style={{ paddingBottom: Math.max(insets.bottom, 14) }}
    >
      <View
        role="tablist"
        className="flex-row rounded-full border border-divider bg-surface px-2"
        style={FLOATING_SHADOW}
      >
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const label = t(`common.tabs.${name}`);
          const isSelected = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => {
                haptics.playSelection();
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                navigation.navigate(name);
              }}
              className="min-h-[66px] min-w-11 grow items-center justify-center gap-0.5"
            >
              <View
                className={joinClassNames(
                  'h-[30px] items-center justify-center rounded-full',
                  isLargeText ? 'w-11' : 'w-[50px]',
                  isSelected && 'bg-accent',
                )}
              >
                <Icon name={TAB_ICONS[name]} color={isSelected ? 'on-accent' : 'muted'} />
              </View>
              {(isSelected || !isLargeText) && (
                <Text
                  variant="micro"
                  weight={isSelected ? 'bold' : 'semibold'}
                  color={isSelected ? 'text' : 'muted'}
                  maxScale={1.3}
                >
                  {label}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
      <BottomBarMeter />
    </View>
  );
}
