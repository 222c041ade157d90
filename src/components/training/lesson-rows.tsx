import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { RowGroup } from '@/components/ui/card';
import { IconSquare } from '@/components/ui/icon-square';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useDateFormat } from '@/hooks/common/use-date-format';
import type { LocalLesson } from '@/lib/assignment-progress';
import { useLanguage } from '@/providers/language-provider';

export function QueuedBadge() {
  const { t } = useTranslation();
  return <Badge tone="warning" icon="clock" label={t('training.queued')} />;
}

function LessonNumber({ value }: { value: number }) {
  return (
    <View aria-hidden className="h-10 w-10 items-center justify-center rounded-xl bg-neutral-tint">
      <Text variant="label" color="neutral" maxScale={1}>
        {value}
      </Text>
    </View>
  );
}

interface LessonRowsProps {
  lessons: (Pick<LocalLesson, 'id' | 'title'> & Partial<LocalLesson>)[];
  onOpen?: (lessonId: string) => void;
}

export function LessonRows({ lessons, onOpen }: LessonRowsProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDate } = useDateFormat();
  return (
    <Section title={t('training.lessons')}>
      <RowGroup>
        {lessons.map(({ id, title, completedAt, isQueued }, index) => (
          <Row
            key={id}
            title={title[language]}
            subtitle={
              completedAt ? t('training.completedAt', { time: formatDate(completedAt, 'dateTime') }) : undefined
            }
            leading={completedAt ? <IconSquare icon="check" /> : <LessonNumber value={index + 1} />}
            trailing={isQueued && <QueuedBadge />}
            onPress={onOpen && (() => onOpen(id))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
