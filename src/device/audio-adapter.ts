import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';

import type { Audio, AudioPlayer, AudioSource, PlaybackStatus } from './audio';
import { createPlaybackStatusStore } from './playback-status-store';

const STATUS_INTERVAL_MILLISECONDS = 250;

// `didJustFinish` and `error` are set on one event only, and Android clears `isLoaded` while it buffers.
function mergeStatus(previous: PlaybackStatus, event: AudioStatus): PlaybackStatus {
  return {
    isLoaded: previous.isLoaded || event.isLoaded,
    isPlaying: event.playing && !event.didJustFinish,
    positionSeconds: event.currentTime,
    durationSeconds: event.duration > 0 ? event.duration : previous.durationSeconds,
    hasFinished: event.didJustFinish || (previous.hasFinished && !event.playing),
    hasFailed: previous.hasFailed || Boolean(event.error),
  };
}

function createPlayer({ url, headers, title }: AudioSource): AudioPlayer {
  const { getStatus, updateStatus, subscribe } = createPlaybackStatusStore();
  const player = createAudioPlayer({ uri: url, headers }, { updateInterval: STATUS_INTERVAL_MILLISECONDS });
  const subscription = player.addListener('playbackStatusUpdate', (event) => {
    updateStatus(mergeStatus(getStatus(), event));
  });
  // Every method of a released native player throws.
  let isReleased = false;

  player.shouldCorrectPitch = true;

  function handleFailure() {
    updateStatus({ hasFailed: true, isPlaying: false });
  }

  async function seekExactly(seconds: number) {
    if (!isReleased) {
      updateStatus({ hasFinished: false, positionSeconds: seconds });
      // iOS defaults to an unbounded tolerance.
      await player.seekTo(seconds, 0, 0);
    }
  }

  async function startPlayback() {
    // Lock screen controls require `doNotMix`, and Android stops background playback without them.
    await setAudioModeAsync({ playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'doNotMix' });
    if (getStatus().hasFinished) {
      await seekExactly(0);
    }
    if (!isReleased) {
      player.setActiveForLockScreen(true, { title }, { showSeekBackward: true, showSeekForward: true });
      player.play();
    }
  }

  return {
    subscribe,
    play() {
      startPlayback().catch(handleFailure);
    },
    pause() {
      if (!isReleased) {
        player.pause();
      }
    },
    seekTo(seconds) {
      seekExactly(Math.max(0, seconds)).catch(handleFailure);
    },
    setRate(rate) {
      if (!isReleased) {
        player.setPlaybackRate(rate, 'high');
      }
    },
    release() {
      if (isReleased) {
        return;
      }
      isReleased = true;
      subscription.remove();
      player.pause();
      player.clearLockScreenControls();
      // `remove` only unregisters the player from the module; `release` frees it.
      player.remove();
      player.release();
    },
  };
}

export const audioAdapter: Audio = { createPlayer };
