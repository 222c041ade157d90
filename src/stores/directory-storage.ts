import type { DirectoryVersion, DownloadedFacility } from '@/api/generated/types.gen';
import { decodeFacilities, encodeFacilities } from '@/lib/directory-encoding';

import type { AccountStorage } from './account-storage';

type CacheStorage = AccountStorage['cacheStorage'];

/** Holds the version on its first line, so that one atomic write stores both, and a version check parses no row. */
const FACILITIES_KEY = 'directory/facilities';
const SYNC_KEY = 'directory/sync';

export interface DirectorySync {
  listAsOf: DirectoryVersion['listAsOf'];
  syncedAtMs: number;
}

export interface StoredDirectory extends DirectorySync {
  facilities: DownloadedFacility[];
}

export async function hasDirectoryVersion(storage: CacheStorage, version: string): Promise<boolean> {
  return (await storage.getItem(FACILITIES_KEY))?.startsWith(`${version}\n`) ?? false;
}

/** Resolves to false when the phone could not store the facilities. */
export async function writeDirectory(
  storage: CacheStorage,
  version: string,
  facilities: DownloadedFacility[],
): Promise<boolean> {
  await storage.setItem(FACILITIES_KEY, `${version}\n${encodeFacilities(facilities)}`);
  return hasDirectoryVersion(storage, version);
}

export function writeDirectorySync(storage: CacheStorage, sync: DirectorySync): Promise<void> {
  return storage.setItem(SYNC_KEY, JSON.stringify(sync));
}

/** Resolves to null when there is no copy. An unreadable copy is deleted, so that the next sync replaces it. */
export async function readDirectory(storage: CacheStorage, today: string): Promise<StoredDirectory | null> {
  const [text, syncText] = await Promise.all([storage.getItem(FACILITIES_KEY), storage.getItem(SYNC_KEY)]);
  if (text === null || syncText === null) return null;
  try {
    const facilities = decodeFacilities(text.slice(text.indexOf('\n') + 1), today);
    return { ...(JSON.parse(syncText) as DirectorySync), facilities };
  } catch {
    await storage.removeItem(FACILITIES_KEY);
    return null;
  }
}
