export interface AudioSource {
  url: string;
  headers: Record<string, string>;
  /** Shown in the system's media controls. */
  title: string;
}

export interface PlaybackStatus {
  isLoaded: boolean;
  isPlaying: boolean;
  positionSeconds: number;
  durationSeconds: number;
  /** True from the end of the recording until the next `play` or `seekTo`. */
  hasFinished: boolean;
  /** Final for this player: release it and create another to retry. */
  hasFailed: boolean;
}

export interface AudioPlayer {
  /** Restarts from the beginning when `hasFinished` is true. */
  play: () => void;
  pause: () => void;
  seekTo: (seconds: number) => void;
  setRate: (rate: number) => void;
  /** Calls `listener` with the current status, then on every change. Returns the unsubscribe function. */
  subscribe: (listener: (status: PlaybackStatus) => void) => () => void;
  release: () => void;
}

export interface Audio {
  createPlayer: (source: AudioSource) => AudioPlayer;
}
