import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { checkServerReachability } from '@/api/api-client';
import { useEnvironment } from '@/providers/environment-context';

import { useIsOnline } from './use-is-online';

const RECONNECT_INTERVAL_MS = 4000;

/** Tells React Query when the app is in the foreground and when the server is reachable. */
export function useConnectivityMonitor(): void {
  const { apiUrl, device } = useEnvironment();
  const isOnline = useIsOnline();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      // The system cuts off requests in the background, which sets the app offline.
      if (state === 'active' && !onlineManager.isOnline()) void checkServerReachability(apiUrl);
    });
    return () => {
      subscription.remove();
    };
  }, [apiUrl]);

  useEffect(() => {
    onlineManager.setEventListener((setOnline) =>
      device.network.subscribe((isConnected) => {
        if (!isConnected) setOnline(false);
        else if (!onlineManager.isOnline()) void checkServerReachability(apiUrl);
      }),
    );
  }, [apiUrl, device]);

  useEffect(() => {
    if (isOnline) return;
    const timer = setInterval(() => {
      if (focusManager.isFocused()) void checkServerReachability(apiUrl);
    }, RECONNECT_INTERVAL_MS);
    return () => {
      clearInterval(timer);
    };
  }, [apiUrl, isOnline]);
}
