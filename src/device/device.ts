import type { Audio } from './audio';
import type { CrashReporter } from './crash-reporter';
import type { DatePicker } from './date-picker';
import type { Haptics } from './haptics';
import type { Linking } from './linking';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { Photos } from './photos';
import type { Sharing } from './sharing';
import type { TokenStorage } from './token-storage';

/** The device capabilities that an entry point passes to the app. */
export interface Device {
  tokenStorage: TokenStorage;
  crashReporter: CrashReporter;
  notifications: Notifications;
  photos: Photos;
  datePicker: DatePicker;
  audio: Audio;
  sharing: Sharing;
  linking: Linking;
  haptics: Haptics;
  network: Network;
}
