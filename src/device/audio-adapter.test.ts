import { waitFor } from '@testing-library/react-native';
import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';

import { audioAdapter } from './audio-adapter';

const mockPlayer = {
  addListener: jest.fn<object, [string, (status: Partial<AudioStatus>) => void]>(() => ({ remove: jest.fn() })),
  play: jest.fn(),
  pause: jest.fn(),
  seekTo: jest.fn(),
  setPlaybackRate: jest.fn(),
  setActiveForLockScreen: jest.fn(),
  clearLockScreenControls: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
};

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(() => mockPlayer), setAudioModeAsync: jest.fn() }));

const source = { url: 'https://api.example.com/1.mp3', headers: { Authorization: 'Bearer token-1' }, title: 'Rights' };

function emitStatus(fields: Partial<AudioStatus>) {
  const defaults = { isLoaded: true, playing: false, currentTime: 0, duration: 90, didJustFinish: false, error: null };
  mockPlayer.addListener.mock.lastCall?.[1]({ ...defaults, ...fields });
}

function waitForPlayback() {
  return waitFor(() => {
    expect(mockPlayer.play).toHaveBeenCalled();
  });
}

it('streams the url with its headers', () => {
  audioAdapter.createPlayer(source);

  expect(createAudioPlayer).toHaveBeenCalledWith({ uri: source.url, headers: source.headers }, { updateInterval: 250 });
});

it('plays in silent mode and in the background', async () => {
  audioAdapter.createPlayer(source).play();
  await waitForPlayback();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
});

it('shows the title in the lock screen controls', async () => {
  audioAdapter.createPlayer(source).play();
  await waitForPlayback();

  expect(mockPlayer.setActiveForLockScreen).toHaveBeenCalledWith(
    true,
    { title: 'Rights' },
    { showSeekBackward: true, showSeekForward: true },
  );
});

it('changes the rate with pitch correction', () => {
  audioAdapter.createPlayer(source).setRate(1.5);

  expect(mockPlayer.setPlaybackRate).toHaveBeenCalledWith(1.5, 'high');
});

it('seeks with zero tolerance', () => {
  audioAdapter.createPlayer(source).seekTo(30);

  expect(mockPlayer.seekTo).toHaveBeenCalledWith(30, 0, 0);
});

it('restarts a finished recording from the beginning', async () => {
  const player = audioAdapter.createPlayer(source);
  emitStatus({ didJustFinish: true });

  player.play();
  await waitForPlayback();

  expect(mockPlayer.seekTo).toHaveBeenCalledWith(0, 0, 0);
});

it('maps a status event', () => {
  const listener = jest.fn();
  audioAdapter.createPlayer(source).subscribe(listener);

  emitStatus({ playing: true, currentTime: 12 });

  expect(listener).toHaveBeenLastCalledWith({
    isLoaded: true,
    isPlaying: true,
    positionSeconds: 12,
    durationSeconds: 90,
    hasFinished: false,
    hasFailed: false,
  });
});

it.each([
  { event: { error: 'Source error' }, expected: { hasFailed: true } },
  { event: { didJustFinish: true }, expected: { hasFinished: true } },
])('retains $expected across later events', ({ event, expected }) => {
  const listener = jest.fn();
  audioAdapter.createPlayer(source).subscribe(listener);

  emitStatus(event);
  emitStatus({});

  expect(listener).toHaveBeenLastCalledWith(expect.objectContaining(expected));
});

it('releases the native player once', () => {
  const player = audioAdapter.createPlayer(source);

  player.release();
  player.release();

  expect(mockPlayer.release).toHaveBeenCalledTimes(1);
});
