import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { useAppearance } from '@/providers/appearance-provider';

import { Row } from './row';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  const { colors } = useAppearance();
  return (
    <Row
      {...rowProps}
      action={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ true: colors.brand, false: colors.control }}
          thumbColor={colors['on-inverse']}
        />
      }
    />
  );
}
