import { createStore } from 'zustand/vanilla';

import type { PlaybackStatus } from './audio';

/** Holds the status of one player and implements `AudioPlayer.subscribe`. */
export function createPlaybackStatusStore() {
  const store = createStore<PlaybackStatus>(() => ({
    isLoaded: false,
    isPlaying: false,
    positionSeconds: 0,
    durationSeconds: 0,
    hasFinished: false,
    hasFailed: false,
  }));

  return {
    getStatus: store.getState,
    updateStatus: (changes: Partial<PlaybackStatus>) => {
      store.setState(changes);
    },
    subscribe: (listener: (status: PlaybackStatus) => void) => {
      listener(store.getState());
      return store.subscribe((status) => {
        listener(status);
      });
    },
  };
}
