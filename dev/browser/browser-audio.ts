import type { Audio, AudioPlayer, AudioSource } from '@/device/audio';
import { createPlaybackStatusStore } from '@/device/playback-status-store';

const STATUS_EVENTS = ['loadedmetadata', 'play', 'pause', 'timeupdate', 'seeked', 'ended', 'error'];

function createPlayer({ url, headers }: AudioSource): AudioPlayer {
  const { updateStatus, subscribe } = createPlaybackStatusStore();
  const element = document.createElement('audio');
  const abortController = new AbortController();
  const { signal } = abortController;

  function publishStatus() {
    updateStatus({
      isLoaded: element.readyState >= element.HAVE_METADATA,
      isPlaying: !element.paused,
      positionSeconds: element.currentTime,
      durationSeconds: Number.isFinite(element.duration) ? element.duration : 0,
      hasFinished: element.ended,
      hasFailed: element.error !== null,
    });
  }

  function handleFailure(error: unknown) {
    // `release` aborts the download, and `pause` aborts a pending `play`.
    if (!(error instanceof DOMException && error.name === 'AbortError')) {
      updateStatus({ hasFailed: true, isPlaying: false });
    }
  }

  // An audio element cannot send request headers, so the recording is downloaded first.
  async function downloadRecording() {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) {
      throw new Error(`The recording request failed with status ${String(response.status)}`);
    }
    element.src = URL.createObjectURL(await response.blob());
  }

  for (const eventName of STATUS_EVENTS) {
    element.addEventListener(eventName, publishStatus, { signal });
  }
  const download = downloadRecording();
  download.catch(handleFailure);

  return {
    subscribe,
    play() {
      download.then(() => element.play()).catch(handleFailure);
    },
    pause() {
      element.pause();
    },
    seekTo(seconds) {
      element.currentTime = Math.max(0, seconds);
    },
    setRate(rate) {
      element.defaultPlaybackRate = rate;
      element.playbackRate = rate;
    },
    release() {
      abortController.abort();
      element.pause();
      URL.revokeObjectURL(element.src);
    },
  };
}

export const browserAudio: Audio = { createPlayer };
