import AsyncStorage from '@react-native-async-storage/async-storage';
import { useIsFetching } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { Text } from '@/components/ui/text';

import { buildDownloadedFacility } from '../../../test/factories/directory';
import { renderWithAccount } from '../../../test/render-with-account';
import type { StubApi } from '../../../test/stub-api';
import { useDirectorySync } from './use-directory-sync';
import { useStoredDirectory } from './use-stored-directory';

function StoredNames() {
  useDirectorySync();
  const directory = useStoredDirectory(true);
  const names = directory?.facilities.map(({ name }) => name).join() ?? 'none';
  return <Text>{useIsFetching() > 0 ? 'syncing' : names}</Text>;
}

function buildRoutes(version: string, name: string) {
  return {
    'GET /directory/version': { body: { version, listAsOf: '2027-01-04' } },
    'GET /directory/download': { body: { items: [buildDownloadedFacility({ name })], nextCursor: null } },
  };
}

async function storeFirstVersion(): Promise<StubApi> {
  const { api, unmountAsync } = await renderWithAccount(<StoredNames />, { routes: buildRoutes('1', 'First Home') });
  await screen.findByText('First Home');
  await unmountAsync();
  return api;
}

describe('directory sync', () => {
  it.each([
    ['1', 'First Home', 1],
    ['2', 'Second Home', 2],
  ])('after a restart with version %s shows %s', async (version, expectedName, expectedDownloadCount) => {
    const api = await storeFirstVersion();
    Object.assign(api.routes, buildRoutes(version, 'Second Home'));

    await renderWithAccount(<StoredNames />, { api });

    expect(await screen.findByText(expectedName)).toBeOnTheScreen();
    expect(api.requests.filter(({ route }) => route === 'GET /directory/download')).toHaveLength(expectedDownloadCount);
  });

  it('keeps the stored copy when a download fails', async () => {
    const api = await storeFirstVersion();
    Object.assign(api.routes, buildRoutes('2', 'Second Home'), { 'GET /directory/download': { status: 503 } });

    await renderWithAccount(<StoredNames />, { api });

    expect(await screen.findByText('First Home')).toBeOnTheScreen();
  });

  it('replaces an unreadable copy', async () => {
    const api = await storeFirstVersion();
    const key = (await AsyncStorage.getAllKeys()).find((storedKey) => storedKey.endsWith('directory/facilities'));
    await AsyncStorage.setItem(key ?? '', 'inline:1\n{');
    Object.assign(api.routes, buildRoutes('1', 'Second Home'));

    await renderWithAccount(<StoredNames />, { api });

    expect(await screen.findByText('Second Home')).toBeOnTheScreen();
  });
});
