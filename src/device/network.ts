export interface Network {
  /** Calls `listener` with the current link state, then on every change. Returns the unsubscribe function. */
  subscribe: (listener: (isConnected: boolean) => void) => () => void;
}
