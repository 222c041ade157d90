import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { usePreferences } from '@/stores/preferences';

import Inter_400Regular from '../../../assets/fonts/Inter_400Regular.ttf';
import Inter_600SemiBold from '../../../assets/fonts/Inter_600SemiBold.ttf';
import Inter_700Bold from '../../../assets/fonts/Inter_700Bold.ttf';
import Inter_800ExtraBold from '../../../assets/fonts/Inter_800ExtraBold.ttf';
import MaterialSymbols from '../../../assets/fonts/MaterialSymbols.ttf';

/** True once the fonts and preferences have loaded or failed: the app also works with the defaults. */
export function useIsAppReady(): boolean {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    const fonts = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, Inter_800ExtraBold, MaterialSymbols };
    void Promise.allSettled([loadFonts(fonts), usePreferences.persist.rehydrate()]).then(() => {
      setIsReady(true);
    });
  }, []);
  return isReady;
}
