import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Topic } from '@/api/generated/types.gen';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { joinClassNames } from '@/lib/class-names';
import { PASS_PERCENT } from '@/lib/study-progress';
import { useAppearance } from '@/providers/appearance-provider';

interface AccuracyBar {
  topic: Topic;
  /** Null for a topic that is not started. */
  percent: number | null;
  /** Such as "28 of 45 seen". */
  detail: string;
}

function AccuracyRow({ topic, percent, detail, onPress }: AccuracyBar & { onPress?: () => void }) {
  const { t } = useTranslation();
  const { isLargeText } = useAppearance();
  const name = t(`study.topics.${topic}`);
  const isPassing = percent !== null && percent >= PASS_PERCENT;
  const accuracyLabel =
    percent === null ? t('study.notStarted') : t(isPassing ? 'study.barPassing' : 'study.barFailing', { percent });
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      role={onPress ? 'button' : 'img'}
      aria-label={[name, accuracyLabel, detail].join('. ')}
      onPress={onPress}
      className="min-h-11 gap-1.5 py-2.5"
    >
      <View className={isLargeText ? undefined : 'flex-row items-end gap-3'}>
        <View className={isLargeText ? undefined : 'flex-1 flex-row flex-wrap items-baseline gap-x-1.5'}>
          <Text variant="detail" weight="semibold" className="shrink">
            {name}
          </Text>
          <Text variant="caption" color="muted" className="shrink">
            {detail}
          </Text>
        </View>
        <Text
          variant={percent === null ? 'caption' : 'detail'}
          weight={percent === null ? 'semibold' : 'bold'}
          color={percent === null ? 'muted' : 'text'}
        >
          {percent === null ? t('study.notStarted') : `${percent}%`}
        </Text>
      </View>
      <View className="h-2 rounded-full bg-divider">
        <View
          className={joinClassNames('h-2 rounded-full', isPassing ? 'bg-brand' : 'bg-warning-fill')}
          style={{ width: `${percent ?? 0}%` }}
        />
        <View className="absolute -top-[3px] h-3.5 w-0.5 bg-text" style={{ start: `${PASS_PERCENT}%` }} />
      </View>
    </Container>
  );
}

export function AccuracyChart({ bars, onTopicPress }: { bars: AccuracyBar[]; onTopicPress?: (topic: Topic) => void }) {
  const { t } = useTranslation();
  return (
    <Section title={t('study.accuracyByTopic')} detail={t('study.passLine', { percent: PASS_PERCENT })}>
      <Card>
        <View className="-my-1.5">
          {bars.map((bar) => (
            <AccuracyRow key={bar.topic} {...bar} onPress={onTopicPress && (() => onTopicPress(bar.topic))} />
          ))}
        </View>
      </Card>
    </Section>
  );
}
