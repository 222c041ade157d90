import { addEventListener, configure } from '@react-native-community/netinfo';

import type { Network } from './network';

// The default reachability check polls a Google host. `configure` removes existing listeners, so it runs once.
configure({ reachabilityShouldRun: () => false });

export const networkAdapter: Network = {
  subscribe: (listener) =>
    addEventListener(({ isConnected }) => {
      // An unknown state (null) counts as connected, so that requests are attempted.
      listener(isConnected !== false);
    }),
};
