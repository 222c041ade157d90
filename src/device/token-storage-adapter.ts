import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from './token-storage';

const TOKEN_KEY = 'sessionToken';

// The token is excluded from backups, and stays readable while a recording plays on a locked phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorageAdapter: TokenStorage = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
