import { addEventListener, configure, type NetInfoState } from '@react-native-community/netinfo';

import { networkAdapter } from './network-adapter';

// Captured on import, because mock calls are cleared before each test.
const configuration = jest.mocked(configure).mock.lastCall?.[0];

it('disables the third-party reachability check', () => {
  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('maps isConnected %s to %s', (isConnected, expected) => {
  const listener = jest.fn();
  networkAdapter.subscribe(listener);

  jest.mocked(addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);

  expect(listener).toHaveBeenLastCalledWith(expected);
});
