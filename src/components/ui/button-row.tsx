import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppearance } from '@/providers/appearance-provider';

/** Lays buttons side by side, or in a column when text is large. Give each one `className="grow"`. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const { isLargeText } = useAppearance();
  return <View className={isLargeText ? 'gap-2' : 'flex-row flex-wrap gap-2'}>{children}</View>;
}
