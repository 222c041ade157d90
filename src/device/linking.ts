export interface Linking {
  /** Resolves to false when the scheme of `url` is not https, tel or mailto, or when no app can open it. */
  openUrl: (url: string) => Promise<boolean>;
  openSettings: () => Promise<void>;
  /** Returns, only once, the link that opened the app while nothing was subscribed. */
  takePendingUrl: () => string | null;
  subscribeToUrls: (listener: (url: string) => void) => () => void;
}
