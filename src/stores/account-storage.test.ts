import AsyncStorage from '@react-native-async-storage/async-storage';

import { openAccountStorage } from './account-storage';
import { createAccountStoreGetter, type AccountStoreDefinition } from './account-stores';

const LARGE_VALUE = 'año 🌴 '.repeat(200_000);
const COUNTER: AccountStoreDefinition<{ count: number }> = {
  name: 'counter',
  retention: 'session',
  initialState: { count: 0 },
};

function openStorage(accountId = 'user-1') {
  return openAccountStorage(accountId, jest.fn());
}

async function listStoredValues(): Promise<string[]> {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, value]) => value ?? '');
}

async function readCount(accountId: string): Promise<number> {
  return createAccountStoreGetter((await openStorage(accountId)).stateStorage)(COUNTER).getState().count;
}

beforeEach(() => AsyncStorage.clear());

it('returns a large cache entry whole', async () => {
  await (await openStorage()).cacheStorage.setItem('directory', LARGE_VALUE);

  expect(await (await openStorage()).cacheStorage.getItem('directory')).toBe(LARGE_VALUE);
});

it('stores no value over 512 KB', async () => {
  await (await openStorage()).cacheStorage.setItem('directory', '€'.repeat(1_000_000));

  const byteCounts = (await listStoredValues()).map((value) => Buffer.byteLength(value));

  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(512 * 1024);
});

it('splits no surrogate pair between chunks', async () => {
  await (await openStorage()).cacheStorage.setItem('directory', `a${'🌴'.repeat(200_000)}`);

  expect((await listStoredValues()).filter((value) => /\p{Surrogate}/u.test(value))).toHaveLength(0);
});

it('treats an entry with a missing chunk as a miss', async () => {
  const { cacheStorage } = await openStorage();
  await cacheStorage.setItem('directory', LARGE_VALUE);
  await AsyncStorage.removeItem((await AsyncStorage.getAllKeys()).find((key) => key.includes('#chunk')) ?? '');

  expect(await cacheStorage.getItem('directory')).toBeNull();
});

it('treats an unreadable entry as a miss', async () => {
  const { cacheStorage } = await openStorage();
  jest.mocked(AsyncStorage).getItem.mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));

  expect(await cacheStorage.getItem('directory')).toBeNull();
});

it('keeps the old entry when a write fails', async () => {
  const { cacheStorage } = await openStorage();
  await cacheStorage.setItem('directory', LARGE_VALUE);
  jest.mocked(AsyncStorage).setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  await cacheStorage.setItem('directory', LARGE_VALUE.toUpperCase());

  expect(await cacheStorage.getItem('directory')).toBe(LARGE_VALUE);
});

it("keeps a store's state after the cache is erased", async () => {
  const storage = await openStorage();
  createAccountStoreGetter(storage.stateStorage)(COUNTER).setState({ count: 3 });

  await storage.close(['cache']);

  expect(await readCount('user-1')).toBe(3);
});

it("hides a store's state from another account", async () => {
  const storage = await openStorage();
  createAccountStoreGetter(storage.stateStorage)(COUNTER).setState({ count: 3 });
  await storage.close([]);

  expect(await readCount('user-2')).toBe(0);
});

it('ignores a write that arrives after the session ended', async () => {
  const storage = await openStorage();
  await storage.close(['cache', 'session']);

  await storage.cacheStorage.setItem('library', 'late response');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
