import { openSettings, openURL } from 'expo-linking';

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
};
