import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { renderAsync, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { OwnMembership, Profile } from '@/api/generated/types.gen';
import { ToastHost } from '@/components/ui/toast-host';
import { StackNavigator } from '@/navigation/stack-navigator';
import { AppearanceProvider } from '@/providers/appearance-provider';
import { EnvironmentContext } from '@/providers/environment-context';
import { LanguageProvider } from '@/providers/language-provider';
import { SessionProvider, useSession } from '@/providers/session-provider';
import { saveSession } from '@/stores/session-storage';
import { hideToast } from '@/stores/toast';

import { configureAsyncRendering } from './configure-async-rendering';
import { buildProfile } from './factories/account';
import { createFakeDevice, type FakeDevice } from './fakes/fake-device';
import { startStubApi, type StubApi, type StubRoutes } from './stub-api';

configureAsyncRendering();

beforeEach(async () => {
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
  hideToast();
});

interface RenderOptions {
  routes?: StubRoutes;
  profile?: Profile;
  memberships?: OwnMembership[];
  device?: FakeDevice;
  /** The stub API of an earlier render, for a restart of the app. */
  api?: StubApi;
  /** Rendered in place of the screen once the session has ended. */
  guestElement?: ReactElement;
}

function AccountScreen({ element, guestElement }: { element: ReactElement; guestElement?: ReactElement }) {
  function RootScreen() {
    return <View testID="account-screen">{element}</View>;
  }
  return useSession().account ? (
    <StackNavigator screens={{ Root: () => RootScreen }} />
  ) : (
    <View testID="signed-out">{guestElement}</View>
  );
}

/** Renders `element` as the one screen of a signed-in app, with the real providers, a fake device and a stub API. */
export async function renderWithAccount(element: ReactElement, options: RenderOptions = {}) {
  const { routes, profile = buildProfile(), memberships = [], device = createFakeDevice() } = options;
  const baseRoutes = {
    'GET /health': {},
    'GET /profile': { body: profile },
    'GET /memberships': { body: { items: memberships } },
  };
  const api = options.api ?? (await startStubApi({ ...baseRoutes, ...routes }));
  await saveSession(device.tokenStorage, { token: `token-of-${profile.id}`, profile });
  const { unmountAsync } = await renderAsync(
    <EnvironmentContext value={{ device, apiUrl: api.url }}>
      <LanguageProvider>
        <AppearanceProvider>
          <SessionProvider>
            <AccountScreen element={element} guestElement={options.guestElement} />
          </SessionProvider>
          <ToastHost />
        </AppearanceProvider>
      </LanguageProvider>
    </EnvironmentContext>,
  );
  await screen.findByTestId('account-screen', { includeHiddenElements: true });
  return { api, device, unmountAsync };
}
