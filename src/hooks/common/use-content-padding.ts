import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/constants/theme';

/** The padding that keeps scrolling content clear of the screen's edges, the floating tab bar and the home bar. */
export function useContentPadding() {
  const tabBarHeight = use(TabBarLayoutContext)?.height;
  const { bottom } = useSafeAreaInsets();
  // Legend List ignores paddingHorizontal in the browser preview.
  return { paddingLeft: GUTTER, paddingRight: GUTTER, paddingTop: 4, paddingBottom: (tabBarHeight ?? bottom) + GUTTER };
}
