import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Recording } from '@/api/generated/types.gen';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useRecordingPlayer } from '@/hooks/study/use-recording-player';

import { Scrubber, SKIP_SECONDS } from './scrubber';

const RATE_OPTIONS = [0.75, 1, 1.25, 1.5].map((value) => ({ value, label: `${value}×` }));

interface SkipButtonProps {
  direction: 'skipBack' | 'skipForward';
  isDisabled: boolean;
  onPress: () => void;
}

function SkipButton({ direction, isDisabled, onPress }: SkipButtonProps) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t(`study.recordings.${direction}`, { seconds: SKIP_SECONDS })}
      disabled={isDisabled}
      onPress={onPress}
      className="h-14 w-14 items-center justify-center rounded-full bg-inverse-raised"
    >
      <Icon name={direction} color="on-inverse" />
      <Text variant="micro" color="on-inverse" maxScale={1.1}>
        {SKIP_SECONDS}
      </Text>
    </Touchable>
  );
}

export function PlayerCard({ recording, onRetry }: { recording: Recording; onRetry: () => void }) {
  const { t } = useTranslation();
  const { isLoaded, isPlaying, hasFailed, positionSeconds, rate, togglePlayback, seekTo, setRate } =
    useRecordingPlayer(recording);
  const isDisabled = !isLoaded || hasFailed;
  const playbackAction = isPlaying ? 'pause' : 'play';
  return (
    <>
      {hasFailed && (
        <Banner
          tone="danger"
          icon="error"
          message={t('study.recordings.failed')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      )}
      <Card variant="inverse" className="gap-2">
        <View className="gap-1">
          <Text variant="subtitle" color="on-inverse" role="heading">
            {recording.title}
          </Text>
          {recording.isComputerVoice && (
            <Text variant="detail" color="on-inverse-muted">
              {t('study.recordings.computerVoice')}
            </Text>
          )}
        </View>
        <Scrubber positionSeconds={positionSeconds} durationSeconds={recording.durationSeconds} onSeek={seekTo} />
        <View className="flex-row items-center justify-center gap-6 pb-1">
          <SkipButton
            direction="skipBack"
            isDisabled={isDisabled}
            onPress={() => seekTo(positionSeconds - SKIP_SECONDS)}
          />
          <Touchable
            aria-label={t(`study.recordings.${playbackAction}`)}
            onPress={hasFailed ? onRetry : togglePlayback}
            className="h-[72px] w-[72px] items-center justify-center rounded-full bg-accent"
          >
            {isLoaded || hasFailed ? (
              <Icon name={playbackAction} size={36} color="on-accent" />
            ) : (
              <Spinner color="on-accent" />
            )}
          </Touchable>
          <SkipButton
            direction="skipForward"
            isDisabled={isDisabled}
            onPress={() => seekTo(positionSeconds + SKIP_SECONDS)}
          />
        </View>
      </Card>
      <View className="gap-1.5">
        <Text variant="detail" weight="semibold">
          {t('study.recordings.speed')}
        </Text>
        <SegmentedControl options={RATE_OPTIONS} value={rate} onChange={setRate} />
      </View>
    </>
  );
}
