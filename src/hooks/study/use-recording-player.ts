import { useEffect, useRef, useState } from 'react';

import type { Recording } from '@/api/generated/types.gen';
import type { AudioPlayer, PlaybackStatus } from '@/device/audio';
import { useAccountStore } from '@/hooks/common/use-account-store';
import { useEnvironment } from '@/providers/environment-context';
import type { Account } from '@/providers/open-account';
import { useAccount } from '@/providers/session-provider';
import { PLAYBACK } from '@/stores/study';

const SAVE_INTERVAL_SECONDS = 3;

/** Plays from the stored position once `player` has loaded, and stores the position as it moves. */
function resumePlayback(player: AudioPlayer, recordingId: string, { getStore }: Account): () => void {
  const store = getStore(PLAYBACK);
  let hasStarted = false;
  return player.subscribe(({ isLoaded, hasFailed, hasFinished, isPlaying, positionSeconds }) => {
    if (!isLoaded || hasFailed) return;
    const { rate, resumeSeconds } = store.getState();
    const storedSeconds = resumeSeconds[recordingId] ?? 0;
    if (!hasStarted) {
      hasStarted = true;
      player.seekTo(storedSeconds);
      player.setRate(rate);
      player.play();
      return;
    }
    // Before playback starts, a player can still report position 0.
    if (!isPlaying && positionSeconds === 0) return;
    const nextSeconds = hasFinished ? 0 : positionSeconds;
    if (Math.abs(nextSeconds - storedSeconds) >= SAVE_INTERVAL_SECONDS) {
      store.setState({ resumeSeconds: { ...resumeSeconds, [recordingId]: nextSeconds } });
    }
  });
}

/** Plays `recording` while the caller is mounted. To retry after `hasFailed`, remount the caller. */
export function useRecordingPlayer({ id, title, audioPath, durationSeconds }: Recording) {
  const { apiUrl, device } = useEnvironment();
  const account = useAccount();
  const [{ rate, resumeSeconds }, setPlayback] = useAccountStore(PLAYBACK);
  const playerRef = useRef<AudioPlayer>(null);
  const [status, setStatus] = useState<PlaybackStatus>();

  useEffect(() => {
    const headers = { Authorization: `Bearer ${account.token}` };
    const player = device.audio.createPlayer({ url: apiUrl + audioPath, headers, title });
    playerRef.current = player;
    const unsubscribeFromStatus = player.subscribe(setStatus);
    const stopStoringPosition = resumePlayback(player, id, account);
    return () => {
      unsubscribeFromStatus();
      stopStoringPosition();
      player.release();
    };
  }, [account, apiUrl, audioPath, device, id, title]);

  function togglePlayback() {
    if (status?.isPlaying) playerRef.current?.pause();
    else playerRef.current?.play();
  }

  function seekTo(seconds: number) {
    playerRef.current?.seekTo(Math.max(0, Math.min(durationSeconds, seconds)));
  }

  function setRate(nextRate: number) {
    setPlayback({ rate: nextRate });
    playerRef.current?.setRate(nextRate);
  }

  return {
    isLoaded: status?.isLoaded ?? false,
    isPlaying: status?.isPlaying ?? false,
    hasFailed: status?.hasFailed ?? false,
    positionSeconds: Math.min(durationSeconds, status?.isLoaded ? status.positionSeconds : (resumeSeconds[id] ?? 0)),
    rate,
    togglePlayback,
    seekTo,
    setRate,
  };
}
