import type { Device } from '@/device/device';
import { isAllowedUrl } from '@/device/is-allowed-url';

import { noopCrashReporter } from '../../test/fakes/noop-crash-reporter';
import { browserAudio } from './browser-audio';
import { browserDatePicker } from './browser-date-picker';
import { browserNotifications } from './browser-notifications';
import { browserPhotos } from './browser-photos';
import { browserSharing } from './browser-sharing';
import { recordDeviceCall } from './browser-storage';

const TOKEN_KEY = 'dev.token';

/** Uses no browser API on import, so a native development bundle can include it. */
export const browserDevice: Device = {
  tokenStorage: {
    getToken: () => Promise.resolve(localStorage.getItem(TOKEN_KEY)),
    setToken(token) {
      localStorage.setItem(TOKEN_KEY, token);
      return Promise.resolve();
    },
    deleteToken() {
      localStorage.removeItem(TOKEN_KEY);
      return Promise.resolve();
    },
  },
  crashReporter: noopCrashReporter,
  notifications: browserNotifications,
  photos: browserPhotos,
  datePicker: browserDatePicker,
  audio: browserAudio,
  sharing: browserSharing,
  linking: {
    openUrl(url) {
      if (!isAllowedUrl(url)) {
        return Promise.resolve(false);
      }
      recordDeviceCall('openUrl', url);
      // Automated browsers only record the call, so that tests contact no external host.
      if (/^https:/i.test(url) && !navigator.webdriver) {
        window.open(url, '_blank', 'noopener,noreferrer');
      }
      return Promise.resolve(true);
    },
    // In the browser, React Navigation reads the address bar instead.
    takePendingUrl: () => null,
    subscribeToUrls: () => () => undefined,
    openSettings() {
      recordDeviceCall('openSettings');
      return Promise.resolve();
    },
  },
  haptics: { playSelection: () => undefined, playSuccess: () => undefined, playError: () => undefined },
  network: {
    subscribe(listener) {
      function publishState(event?: Event) {
        listener(event ? event.type === 'online' : navigator.onLine);
      }
      window.addEventListener('online', publishState);
      window.addEventListener('offline', publishState);
      publishState();
      return () => {
        window.removeEventListener('online', publishState);
        window.removeEventListener('offline', publishState);
      };
    },
  },
};
