import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildProfile } from '@test/factories/account';
import { createFakeDevice } from '@test/fakes/fake-device';

import { loadSession, saveSession } from './session-storage';

const SESSION = { token: 'token-1', profile: buildProfile() };

it('restores a saved session', async () => {
  const { tokenStorage } = createFakeDevice();
  await saveSession(tokenStorage, SESSION);

  expect(await loadSession(tokenStorage)).toEqual(SESSION);
});

it('deletes a token that the keychain kept through a reinstall', async () => {
  const { tokenStorage, state } = createFakeDevice();
  await saveSession(tokenStorage, SESSION);
  await AsyncStorage.clear();

  const session = await loadSession(tokenStorage);

  expect({ session, token: state.token }).toEqual({ session: null, token: null });
});
