import { create } from 'zustand';

/** The tab bar or a screen's footer. */
export interface BottomBar {
  /** Measured from the bottom of the screen, so it includes the safe area. */
  height: number;
  /** A footer rises with the keyboard, which covers the tab bar. */
  risesWithKeyboard: boolean;
}

/** The bars of the screen in front. A toast shows above them. */
export const useBottomBars = create<{ bars: BottomBar[] }>(() => ({ bars: [] }));

/** Lists `bar` until the returned function is called. */
export function registerBottomBar(bar: BottomBar): () => void {
  useBottomBars.setState(({ bars }) => ({ bars: [...bars, bar] }));
  return () => {
    useBottomBars.setState(({ bars }) => ({ bars: bars.filter((otherBar) => otherBar !== bar) }));
  };
}
