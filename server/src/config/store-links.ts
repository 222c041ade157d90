import type { Config } from './config.js';

export interface StoreLink {
  label: string;
  url: string;
}

/** Returns the app's store pages that are configured. */
export function listStoreLinks({ APP_STORE_URL, PLAY_STORE_URL }: Config): StoreLink[] {
  return Object.entries({ 'App Store': APP_STORE_URL, 'Google Play': PLAY_STORE_URL }).flatMap(([label, url]) =>
    url ? [{ label, url }] : [],
  );
}
