import { useIsFocused } from '@react-navigation/native';

const UNREAD_POLL_INTERVAL_MS = 30_000;

/** Returns the query options that refresh unread counts when the screen gains focus and periodically while it has it. */
export function useUnreadPolling() {
  return { enabled: useIsFocused(), staleTime: 0, refetchInterval: UNREAD_POLL_INTERVAL_MS };
}
