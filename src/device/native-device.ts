import { audioAdapter } from './audio-adapter';
import { datePickerAdapter } from './date-picker-adapter';
import type { Device } from './device';
import { hapticsAdapter } from './haptics-adapter';
import { linkingAdapter } from './linking-adapter';
import { networkAdapter } from './network-adapter';
import { notificationsAdapter } from './notifications-adapter';
import { photosAdapter } from './photos-adapter';
import { sharingAdapter } from './sharing-adapter';
import { tokenStorageAdapter } from './token-storage-adapter';

/** The entry point adds the crash reporter, because importing the Crashlytics adapter initializes Firebase. */
export const nativeDevice: Omit<Device, 'crashReporter'> = {
  tokenStorage: tokenStorageAdapter,
  notifications: notificationsAdapter,
  photos: photosAdapter,
  datePicker: datePickerAdapter,
  audio: audioAdapter,
  sharing: sharingAdapter,
  linking: linkingAdapter,
  haptics: hapticsAdapter,
  network: networkAdapter,
};
