import * as SecureStore from 'expo-secure-store';

import { tokenStorageAdapter } from './token-storage-adapter';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const expectedOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

it('stores the token for this device only', async () => {
  await tokenStorageAdapter.setToken('token-1');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('sessionToken', 'token-1', expectedOptions);
});

it('reads the token from the same key', async () => {
  jest.mocked(SecureStore.getItemAsync).mockResolvedValue('token-1');

  await expect(tokenStorageAdapter.getToken()).resolves.toBe('token-1');
  expect(SecureStore.getItemAsync).toHaveBeenCalledWith('sessionToken', expectedOptions);
});

it('deletes the token from the same key', async () => {
  await tokenStorageAdapter.deleteToken();

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('sessionToken', expectedOptions);
});
