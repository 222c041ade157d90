import { render, screen } from '@testing-library/react-native';

import { createFakeDevice } from '../test/fakes/fake-device';
import { startStubApi } from '../test/stub-api';
import { App } from './app';

it('shows Welcome and deletes the token that the keychain kept through a reinstall', async () => {
  const api = await startStubApi({ 'GET /health': {} });
  const device = createFakeDevice();
  device.state.token = 'token-of-earlier-installation';

  render(<App device={device} apiUrl={api.url} />);

  expect(await screen.findByRole('button', { name: 'Create account' }, { timeout: 15_000 })).toBeOnTheScreen();
  expect(device.state.token).toBeNull();
  expect(api.requests.filter(({ token }) => token)).toEqual([]);
});
