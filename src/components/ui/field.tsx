import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function FieldErrorText({ message }: { message: string }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <View role="alert" className="flex-row gap-1.5">
      <Icon name="error" size={18} color="danger" />
      <Text variant="caption" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

/** The label above a control, and its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <View className="gap-1.5">
      <Text variant="detail" weight="semibold">
        {label}
      </Text>
      {children}
      {error ? <FieldErrorText message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
