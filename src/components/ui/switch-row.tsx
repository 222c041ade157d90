import type { ReactNode } from 'react';
import { View } from 'react-native';

import { joinClassNames } from '@/lib/class-names';
import { useDevice } from '@/providers/environment-context';

import { Row } from './row';
import { Touchable } from './touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, since the system's own control is under 44 points tall. */
export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  const { haptics } = useDevice();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => {
        haptics.playSelection();
        onChange(!value);
      }}
    >
      <Row
        {...rowProps}
        action={
          <View
            className={joinClassNames(
              'ms-2 w-[52px] rounded-full p-[3px]',
              value ? 'items-end bg-brand' : 'items-start bg-control',
              isDisabled && 'opacity-40',
            )}
          >
            <View className="h-[26px] w-[26px] rounded-full bg-surface" />
          </View>
        }
      />
    </Touchable>
  );
}
