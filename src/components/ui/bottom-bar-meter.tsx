import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { registerBottomBar } from '@/stores/bottom-bars';

/** Registers its parent view as a bottom bar while its screen is in front. */
export function BottomBarMeter({ risesWithKeyboard = false }: { risesWithKeyboard?: boolean }) {
  const [height, setHeight] = useState(0);
  useFocusEffect(useCallback(() => registerBottomBar({ height, risesWithKeyboard }), [height, risesWithKeyboard]));
  return (
    <View
      className="pointer-events-none absolute inset-0"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    />
  );
}
