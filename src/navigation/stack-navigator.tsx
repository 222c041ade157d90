import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useQueryClient } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';

import { useAppearance } from '@/providers/appearance-provider';
import { useDevice } from '@/providers/environment-context';
import { useOpenSheetCount } from '@/stores/open-sheets';

import type { ScreenTable, StackParamList } from './route-params';

const Stack = createNativeStackNavigator<StackParamList>();

/** Android has no modal views, so TalkBack would otherwise reach the screen behind a sheet. */
function SheetUnderlay({ children }: { children: ReactNode }) {
  const isCovered = useOpenSheetCount((count) => count > 0);
  return (
    <View className="flex-1" collapsable={false} importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}>
      {children}
    </View>
  );
}

interface StackNavigatorProps {
  /** The first screen is the initial one. */
  screens: Partial<ScreenTable<StackParamList>>;
  linking?: LinkingOptions<StackParamList>;
  /** Rendered beside the screens, with access to navigation and sheets. */
  children?: ReactNode;
}

export function StackNavigator({ screens, linking, children }: StackNavigatorProps) {
  const queryClient = useQueryClient();
  const { colors, colorScheme, isMotionReduced } = useAppearance();
  const { takePendingUrl, subscribeToUrls } = useDevice().linking;
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;

  // Screens stay mounted in the stack, so returning to one would not refresh it otherwise.
  function refetchStaleQueries() {
    void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
  }

  return (
    <NavigationContainer
      linking={linking && { ...linking, getInitialURL: takePendingUrl, subscribe: subscribeToUrls }}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      onReady={hideSplashScreen}
      onStateChange={refetchStaleQueries}
    >
      <BottomSheetModalProvider>
        <SheetUnderlay>
          <Stack.Navigator screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}>
            {Object.entries(screens).map(([name, getComponent]) => (
              <Stack.Screen
                key={name}
                name={name as keyof StackParamList}
                getComponent={getComponent as () => ComponentType}
              />
            ))}
          </Stack.Navigator>
        </SheetUnderlay>
        {children}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
