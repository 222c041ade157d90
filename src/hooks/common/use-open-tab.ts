import { useNavigation } from '@react-navigation/native';

import type { TabParams } from '@/navigation/route-params';

/** Returns a function that opens a tab, and closes the screens that were pushed over the tabs. */
export function useOpenTab() {
  const navigation = useNavigation();
  return (tab: keyof TabParams) => navigation.navigate('Root', { screen: tab }, { pop: true });
}
