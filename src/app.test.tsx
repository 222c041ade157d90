import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { configureAsyncRendering } from '@test/configure-async-rendering';
import { buildProfile } from '@test/factories/account';
import { createFakeDevice } from '@test/fakes/fake-device';
import { startStubApi } from '@test/stub-api';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';

import type { Profile } from '@/api/generated/types.gen';
import { i18n } from '@/locales/i18n';
import { saveSession } from '@/stores/session-storage';

import { App } from './app';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

configureAsyncRendering();

async function launchApp(profile: Profile | null, device = createFakeDevice()) {
  const api = await startStubApi({ 'GET /profile': { body: profile }, 'GET /memberships': { body: { items: [] } } });
  if (profile) await saveSession(device.tokenStorage, { token: 'token-1', profile });
  await renderAsync(<App device={device} apiUrl={api.url} />);
  await screen.findAllByRole('heading');
  return api;
}

function launchAtSettings(profile: Profile, device = createFakeDevice()) {
  device.state.pendingUrl = 'sabal://settings';
  return launchApp(profile, device);
}

function querySettingsTitle() {
  return screen.queryByRole('heading', { name: i18n.t('account.settings') });
}

function listStatusBarStyles() {
  return screen.UNSAFE_getAllByType(StatusBar).map(({ props }) => props.style as string);
}

describe('the app', () => {
  beforeEach(() => AsyncStorage.clear());
  // The library's own cleanup first yields to timers, and the tab navigator's would then update it outside act.
  afterEach(() => screen.unmountAsync());

  it.each([
    ['a guest', null],
    ['an account with tabs', buildProfile()],
    ['an account in onboarding', buildProfile({ mode: null })],
    ['a training-only account', buildProfile({ isTrainingOnly: true })],
    ['an account pending deletion', buildProfile({ deletionRequestedAt: '2027-01-10T12:00:00.000Z' })],
  ])('hides the splash screen for %s', async (_description, profile) => {
    await launchApp(profile);

    await waitFor(() => expect(hideSplashScreen).toHaveBeenCalled());
  });

  it('opens the link that launched the app', async () => {
    await launchAtSettings(buildProfile());

    expect(querySettingsTitle()).not.toBeNull();
  });

  it('keeps a link pending while nobody is signed in', async () => {
    const device = createFakeDevice();
    device.state.pendingUrl = 'sabal://settings';

    await launchApp(null, device);

    expect(device.state.pendingUrl).toBe('sabal://settings');
  });

  it('returns a training-only account to its training when a notification is tapped', async () => {
    const recordError = jest.fn();
    const device = createFakeDevice({ crashReporter: { recordError } });
    await launchAtSettings(buildProfile({ isTrainingOnly: true }), device);

    act(() => device.openNotification('sabal://reminders'));

    expect(querySettingsTitle()).toBeNull();
    expect(recordError).not.toHaveBeenCalled();
  });

  it('drops the light status bar of Welcome when a light screen covers it', async () => {
    await launchApp(null);
    expect(listStatusBarStyles()).toEqual(['dark', 'light']);

    fireEvent.press(screen.getByRole('button', { name: i18n.t('auth.trySample') }));

    expect(listStatusBarStyles()).toEqual(['dark']);
  });

  it('shows Welcome and deletes the token that the keychain kept through a reinstall', async () => {
    const device = createFakeDevice();
    device.state.token = 'token-of-earlier-installation';

    const api = await launchApp(null, device);

    expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
    expect(device.state.token).toBeNull();
    expect(api.requests.filter(({ token }) => token)).toEqual([]);
  });
});
