import { Platform } from 'react-native';

/** With the on-screen keyboard open, a tap reaches a row and a drag closes the keyboard. */
export const LIST_KEYBOARD_PROPS = Platform.select({
  native: { keyboardShouldPersistTaps: 'handled', keyboardDismissMode: 'on-drag' } as const,
});
