import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { usePreferences } from '@/stores/preferences';

/** True once the fonts and preferences have loaded or failed: the app also works with the defaults. */
export function useIsAppReady(): boolean {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    const fonts = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, Inter_800ExtraBold };
    void Promise.allSettled([loadFonts(fonts), usePreferences.persist.rehydrate()]).then(() => {
      setIsReady(true);
    });
  }, []);
  return isReady;
}
