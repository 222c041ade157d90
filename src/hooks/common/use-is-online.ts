import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

function subscribeToOnlineState(listener: () => void) {
  return onlineManager.subscribe(listener);
}

/** False while the phone has no connection or the server does not answer. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}
