import { create } from 'zustand';

import type { BottomBar } from '@/lib/toast-clearance';

/** The bars of the screen in front. A toast shows above them. */
export const useBottomBars = create<{ bars: BottomBar[] }>(() => ({ bars: [] }));

/** Lists `bar` until the returned function is called. */
export function registerBottomBar(bar: BottomBar): () => void {
  useBottomBars.setState(({ bars }) => ({ bars: [...bars, bar] }));
  return () => {
    useBottomBars.setState(({ bars }) => ({ bars: bars.filter((otherBar) => otherBar !== bar) }));
  };
}
