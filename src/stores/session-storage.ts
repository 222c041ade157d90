import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Profile, SignInResult } from '@/api/generated/types.gen';
import type { TokenStorage } from '@/device/token-storage';

const PROFILE_KEY = 'session-profile';

export async function loadSession(tokenStorage: TokenStorage): Promise<SignInResult | null> {
  const [token, profileJson] = await Promise.all([tokenStorage.getToken(), AsyncStorage.getItem(PROFILE_KEY)]);
  if (token && profileJson) return { token, profile: JSON.parse(profileJson) as Profile };
  // The iOS keychain outlives an uninstall, so a token without a profile belongs to an earlier installation.
  if (token) await tokenStorage.deleteToken();
  return null;
}

/** Keeps the profile on the phone, so that the app opens without the network. */
export function saveSessionProfile(profile: Profile): Promise<void> {
  return AsyncStorage.setItem(PROFILE_KEY, JSON.stringify(profile));
}

export async function saveSession(tokenStorage: TokenStorage, { token, profile }: SignInResult): Promise<void> {
  // An interrupted save must not pair this token with another account's profile.
  await AsyncStorage.removeItem(PROFILE_KEY);
  await tokenStorage.setToken(token);
  await saveSessionProfile(profile);
}

export async function deleteSession(tokenStorage: TokenStorage): Promise<void> {
  await AsyncStorage.removeItem(PROFILE_KEY);
  await tokenStorage.deleteToken();
}
