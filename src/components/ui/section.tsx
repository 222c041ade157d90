import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { Touchable } from './touchable';

interface SectionProps {
  title: string;
  /** Short text at the end of the heading, such as "2 of 5". With `onDetailPress` it is a link. */
  detail?: string;
  onDetailPress?: () => void;
  children?: ReactNode;
}

export function Section({ title, detail, onDetailPress, children }: SectionProps) {
  const detailText = detail && (
    <Text variant="detail" weight="semibold" color="brand">
      {detail}
    </Text>
  );
  return (
    <View>
      <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="heading" role="heading" className="shrink py-2">
          {title}
        </Text>
        {onDetailPress ? (
          <Touchable
            onPress={onDetailPress}
            aria-label={[detail, title].join(': ')}
            className="min-h-11 min-w-11 items-end justify-center"
          >
            {detailText}
          </Touchable>
        ) : (
          detailText
        )}
      </View>
      <View className="gap-3">{children}</View>
    </View>
  );
}
