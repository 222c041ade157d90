import { registerRootComponent } from 'expo';
import { useEffect, useState } from 'react';
import { Linking, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { SignInResult } from '@/api/generated/types.gen';
import { App } from '@/app';
import type { Device } from '@/device/device';
import { updatePreferences } from '@/stores/preferences';
import { saveSession } from '@/stores/session-storage';
import { noopCrashReporter } from '@test/fakes/noop-crash-reporter';

import { AccountBar } from './account-bar';

// `npm run dev` sets the address. The export that the end-to-end tests use has none: the API itself serves it.
const configuredApiUrl = process.env.EXPO_PUBLIC_API_URL;
const apiUrl = configuredApiUrl ?? window.location.origin;

/** Each set of adapters loads only on its own platform, where its modules exist. */
async function loadDevice(): Promise<Device> {
  if (Platform.OS === 'web') return (await import('./browser/browser-device')).browserDevice;
  return { ...(await import('@/device/native-device')).nativeDevice, crashReporter: noopCrashReporter };
}

/** The real adapters open only https links, and the dev server serves its legal pages over http. */
function allowDevServerLinks(device: Device): Device {
  async function openUrl(url: string): Promise<boolean> {
    if (!url.startsWith(`${apiUrl}/`)) return device.linking.openUrl(url);
    await Linking.openURL(url);
    return true;
  }
  return { ...device, linking: { ...device.linking, openUrl } };
}

function DevApp() {
  const [device, setDevice] = useState<Device>();
  const [launchCount, setLaunchCount] = useState(0);

  useEffect(() => {
    void loadDevice().then(allowDevServerLinks).then(setDevice);
  }, []);

  if (!device) return null;
  const { tokenStorage } = device;

  async function relaunchWithSession(session: SignInResult) {
    await saveSession(tokenStorage, session);
    setLaunchCount(launchCount + 1);
  }

  return (
    <SafeAreaProvider>
      {configuredApiUrl ? <AccountBar apiUrl={apiUrl} onSignIn={relaunchWithSession} /> : null}
      <App key={launchCount} device={device} apiUrl={apiUrl} />
    </SafeAreaProvider>
  );
}

// Lets the screen captures change the language and text size of an open screen.
Object.assign(globalThis, { updatePreferences });

registerRootComponent(DevApp);
