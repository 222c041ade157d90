import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RecordingSummary } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/badge';
import { RowGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useAccountStore } from '@/hooks/common/use-account-store';
import { joinClassNames } from '@/lib/class-names';
import { formatDuration } from '@/lib/format-duration';
import { PLAYBACK } from '@/stores/study';

function RecordingRow({ id, title, durationSeconds, isLocked }: RecordingSummary) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [{ resumeSeconds }] = useAccountStore(PLAYBACK);
  const positionSeconds = isLocked ? undefined : resumeSeconds[id];
  const subtitle = [
    t('study.recordings.minutes', { count: Math.max(1, Math.round(durationSeconds / 60)) }),
    positionSeconds
      ? t('study.recordings.resumeAt', { time: formatDuration(positionSeconds) })
      : t('study.recordings.withTranscript'),
  ].join(' · ');
  return (
    <Row
      title={title}
      subtitle={subtitle}
      leading={
        <View
          className={joinClassNames(
            'h-11 w-11 items-center justify-center rounded-full',
            isLocked ? 'bg-neutral-tint' : 'bg-accent',
          )}
        >
          <Icon name={isLocked ? 'lock' : 'play'} color={isLocked ? 'neutral' : 'on-accent'} />
        </View>
      }
      trailing={isLocked ? <Badge label={t('common.locked')} /> : undefined}
      onPress={isLocked ? undefined : () => navigation.navigate('RecordingPlayer', { recordingId: id })}
    />
  );
}

export function RecordingRows({ recordings }: { recordings: RecordingSummary[] }) {
  const { t } = useTranslation();
  if (recordings.length === 0) return <Text color="muted">{t('study.recordings.empty')}</Text>;
  return (
    <RowGroup>
      {recordings.map((recording) => (
        <RecordingRow key={recording.id} {...recording} />
      ))}
    </RowGroup>
  );
}
