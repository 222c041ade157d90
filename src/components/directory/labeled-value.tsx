import { View } from 'react-native';

import { Text } from '@/components/ui/text';

export function LabeledValue({ label, value }: { label: string; value: string }) {
  return (
    <View accessible className="gap-0.5 py-3">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </View>
  );
}
