import './global.css';

import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/app/error-boundary';
import { ToastHost } from '@/components/ui/toast-host';
import { useConnectivityMonitor } from '@/hooks/common/use-connectivity-monitor';
import { useIsAppReady } from '@/hooks/common/use-is-app-ready';
import { RootNavigator } from '@/navigation/root-navigator';
import { AppearanceProvider, useAppearance } from '@/providers/appearance-provider';
import { EnvironmentContext, useDevice, type Environment } from '@/providers/environment-context';
import { LanguageProvider } from '@/providers/language-provider';
import { SessionProvider } from '@/providers/session-provider';

// The navigator hides the splash screen once the first screen can paint.
void preventAutoHideAsync();

function AppContent() {
  const { crashReporter, sharing } = useDevice();
  const { colorScheme } = useAppearance();
  useConnectivityMonitor();
  useEffect(() => {
    sharing.deleteSharedFiles();
  }, [sharing]);

  return (
    <ErrorBoundary onError={crashReporter.recordError}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <SessionProvider>
        <RootNavigator />
      </SessionProvider>
      <ToastHost />
    </ErrorBoundary>
  );
}

export function App({ device, apiUrl }: Environment) {
  const [environment] = useState({ device, apiUrl: apiUrl.replace(/\/$/, '') });
  if (!useIsAppReady()) return null;
  return (
    <EnvironmentContext value={environment}>
      <GestureHandlerRootView style={{ flex: 1 }}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <LanguageProvider>
              <AppearanceProvider>
                <AppContent />
              </AppearanceProvider>
            </LanguageProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </EnvironmentContext>
  );
}
