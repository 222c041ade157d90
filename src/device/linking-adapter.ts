import { addEventListener, clearInitialURL, getLinkingURL, openSettings, openURL } from 'expo-linking';

import { isAllowedUrl } from './is-allowed-url';
import type { Linking } from './linking';

export const linkingAdapter: Linking = {
  async openUrl(url) {
    if (!isAllowedUrl(url)) {
      return false;
    }
    // `canOpenURL` returns false for schemes that the manifest does not declare; `openURL` rejects without a handler.
    try {
      await openURL(url);
      return true;
    } catch {
      return false;
    }
  },

  openSettings: () => openSettings(),

  // React Native's `getInitialURL` keeps returning the launch link, so each later account would open it again.
  takePendingUrl() {
    const url = getLinkingURL();
    clearInitialURL();
    return url;
  },

  subscribeToUrls(listener) {
    const subscription = addEventListener('url', ({ url }) => {
      // The module also retains a link that arrives while the app runs.
      clearInitialURL();
      listener(url);
    });
    return () => {
      subscription.remove();
    };
  },
};
