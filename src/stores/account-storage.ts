import type { StateStorage } from 'zustand/middleware';

import { deleteChunkedValues, listChunkedKeys, readChunkedValue, writeChunkedValue } from './chunked-storage';

/**
 * How long a value stays on the phone. `cache`: until the session ends for any reason. `session`: until the user signs
 * out, so it survives a 401. `account`: until the user deletes the account.
 */
export type Retention = 'cache' | 'session' | 'account';

export interface AccountStorage {
  /** Synchronous storage for zustand stores, whose keys start with `session/` or `account/`. */
  stateStorage: StateStorage;
  cacheStorage: {
    getItem: (key: string) => Promise<string | null>;
    setItem: (key: string, value: string) => Promise<void>;
    removeItem: (key: string) => Promise<void>;
  };
  deleteCacheEntries: (shouldDelete: (key: string) => boolean) => Promise<void>;
  /** Deletes the values with these retentions and ignores every later write, such as that of a late response. */
  close: (retentions: Retention[]) => Promise<void>;
}

async function readStateValues(prefix: string): Promise<Map<string, string | null>> {
  const keys = (await listChunkedKeys()).filter((key) => key.startsWith(prefix) && !key.startsWith(`${prefix}cache/`));
  return new Map(
    await Promise.all(keys.map(async (key) => [key.slice(prefix.length), await readChunkedValue(key)] as const)),
  );
}

/** Opens the phone's storage for one account. Its stores' state is read up front, so no store has a loading state. */
export async function openAccountStorage(
  accountId: string,
  onStateWriteError: (error: unknown) => void,
): Promise<AccountStorage> {
  const prefix = `accounts/${accountId}/`;
  const cachePrefix = `${prefix}cache/`;
  const stateValues = await readStateValues(prefix);
  let isClosed = false;
  let lastWrite: Promise<unknown> = Promise.resolve();

  // Writes run one at a time, because two chunked writes to one key would share a slot.
  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    if (isClosed) return Promise.resolve();
    const result = lastWrite.then(write);
    lastWrite = result.catch(() => undefined);
    return result;
  }

  function deleteValue(fullKey: string) {
    return enqueueWrite(() => deleteChunkedValues((key) => key === fullKey));
  }

  return {
    stateStorage: {
      getItem: (key) => stateValues.get(key) ?? null,
      setItem: (key, value) => enqueueWrite(() => writeChunkedValue(prefix + key, value)).catch(onStateWriteError),
      removeItem: (key) => deleteValue(prefix + key),
    },
    // A cache entry that cannot be read is a miss, and one that cannot be written is fetched again.
    cacheStorage: {
      getItem: (key) => readChunkedValue(cachePrefix + key).catch(() => null),
      setItem: (key, value) => enqueueWrite(() => writeChunkedValue(cachePrefix + key, value)).catch(() => undefined),
      removeItem: (key) => deleteValue(cachePrefix + key),
    },
    deleteCacheEntries: (shouldDelete) =>
      enqueueWrite(() => deleteChunkedValues((key) => key.startsWith(cachePrefix) && shouldDelete(key))),
    close(retentions) {
      const deletion = enqueueWrite(() =>
        deleteChunkedValues((key) => retentions.some((retention) => key.startsWith(`${prefix}${retention}/`))),
      );
      isClosed = true;
      return deletion;
    },
  };
}
