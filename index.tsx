// This import comes first, so that errors in the other modules are reported too.
import { crashlyticsReporter } from '@/device/crash-reporter-adapter';

import { registerRootComponent } from 'expo';
import { z } from 'zod';

import { App } from '@/app';
import { nativeDevice } from '@/device/native-device';

// Release builds refuse cleartext HTTP, and the app would only appear to be offline.
const apiUrl = z
  .url({ protocol: /^https$/, error: 'EXPO_PUBLIC_API_URL must be the HTTPS address of the server' })
  .parse(process.env.EXPO_PUBLIC_API_URL);
const device = { ...nativeDevice, crashReporter: crashlyticsReporter };

function ProductionApp() {
  return <App device={device} apiUrl={apiUrl} />;
}

registerRootComponent(ProductionApp);
