import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TAB_SCREENS } from './area-screens';
import type { TabParamList } from './route-params';
import { TabBar } from './tab-bar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tabs.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {Object.entries(TAB_SCREENS).map(([name, getComponent]) => (
        <Tabs.Screen key={name} name={name as keyof TabParamList} getComponent={getComponent} />
      ))}
    </Tabs.Navigator>
  );
}
