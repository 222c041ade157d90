import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '@/api/generated/types.gen';
import type { ColorScheme } from '@/constants/theme';

/** Settings of this phone, shared by every account on it. */
export interface Preferences {
  language: Language | 'system';
  appearance: ColorScheme | 'system';
  /** Multiplies the system's font scale. */
  textScale: number;
  /** Turns animations off even when the system setting does not. */
  isMotionReduced: boolean;
}

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ language: 'system', appearance: 'system', textScale: 1, isMotionReduced: false }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    // The app awaits the first read before it hides the splash screen.
    skipHydration: true,
  }),
);

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferences.setState(changes);
}
