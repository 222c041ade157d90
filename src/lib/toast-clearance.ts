/** The tab bar or a screen's footer. */
export interface BottomBar {
  /** Measured from the bottom of the screen, so it includes the safe area. */
  height: number;
  /** A footer rises with the keyboard, which covers the tab bar. */
  risesWithKeyboard: boolean;
}

/** Returns the points that a toast leaves free above the screen's bottom edge, and above the open keyboard. */
export function getToastClearance(bars: BottomBar[], bottomInset: number, windowHeight: number) {
  function getClearance(visibleBars: BottomBar[]): number {
    // With large text, a bar can be so tall that a toast above it would leave the screen.
    return Math.min(Math.max(bottomInset, ...visibleBars.map(({ height }) => height)), windowHeight / 2);
  }

  return {
    aboveEdge: getClearance(bars),
    // The keyboard covers the safe area.
    aboveKeyboard: getClearance(bars.filter((bar) => bar.risesWithKeyboard)) - bottomInset,
  };
}
