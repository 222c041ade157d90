import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';

import { Text } from '@/components/ui/text';
import { formatDuration } from '@/lib/format-duration';

export const SKIP_SECONDS = 15;

interface ScrubberProps {
  positionSeconds: number;
  durationSeconds: number;
  onSeek: (seconds: number) => void;
}

/** Seeks on a tap or at the end of a drag. A screen reader adjusts it in steps of SKIP_SECONDS. */
export function Scrubber({ positionSeconds, durationSeconds, onSeek }: ScrubberProps) {
  const { t } = useTranslation();
  const [trackWidth, setTrackWidth] = useState(1);
  // `locationX` is unreliable once the finger leaves the track, so a drag uses page coordinates.
  const [drag, setDrag] = useState<{ trackPageX: number; pageX: number } | null>(null);
  const shownSeconds = drag
    ? Math.max(0, Math.min(1, (drag.pageX - drag.trackPageX) / trackWidth)) * durationSeconds
    : positionSeconds;
  const percent = (shownSeconds / durationSeconds) * 100;
  const position = formatDuration(shownSeconds);
  const duration = formatDuration(durationSeconds);

  function startDrag({ nativeEvent: { pageX, locationX } }: GestureResponderEvent) {
    setDrag({ trackPageX: pageX - locationX, pageX });
    // On Android, true stops the scroll view from taking over the gesture.
    return true;
  }

  function finishDrag() {
    onSeek(shownSeconds);
    setDrag(null);
  }

  return (
    <View>
      <View
        accessible
        // iOS gives VoiceOver the adjustable trait only for this name, not for `role="slider"`.
        accessibilityRole="adjustable"
        aria-label={t('study.recordings.position')}
        aria-valuemin={0}
        aria-valuemax={durationSeconds}
        aria-valuenow={Math.floor(shownSeconds)}
        aria-valuetext={t('study.recordings.positionValue', { position, duration })}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          onSeek(positionSeconds + (actionName === 'increment' ? SKIP_SECONDS : -SKIP_SECONDS))
        }
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startDrag}
        onResponderMove={({ nativeEvent: { pageX } }) => setDrag((current) => current && { ...current, pageX })}
        onResponderRelease={finishDrag}
        onResponderTerminate={() => setDrag(null)}
        className="h-11 justify-center"
      >
        <View className="pointer-events-none h-1.5 rounded-full bg-inverse-raised">
          <View className="h-1.5 rounded-full bg-accent" style={{ width: `${percent}%` }} />
          <View
            className="absolute -top-1.5 -ms-[9px] h-[18px] w-[18px] rounded-full bg-accent"
            style={{ start: `${percent}%` }}
          />
        </View>
      </View>
      <View aria-hidden className="-mt-2 flex-row justify-between">
        <Text variant="caption" color="on-inverse-muted" style={{ fontVariant: ['tabular-nums'] }}>
          {position}
        </Text>
        <Text variant="caption" color="on-inverse-muted">
          {duration}
        </Text>
      </View>
    </View>
  );
}
