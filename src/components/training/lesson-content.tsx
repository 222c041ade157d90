import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TrainingModule } from '@/api/generated/types.gen';
import { Card } from '@/components/ui/card';
import { FormattedText } from '@/components/ui/formatted-text';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/providers/language-provider';

import { ModuleSources } from './module-sources';
import { RemovedState } from './removed-state';

interface LessonContentProps {
  trainingModule: TrainingModule | undefined;
  lessonId: string;
}

export function LessonContent({ trainingModule, lessonId }: LessonContentProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const lesson = trainingModule?.lessons.find(({ id }) => id === lessonId);
  if (!trainingModule || !lesson) return <RemovedState />;
  const { lessons } = trainingModule;
  return (
    <>
      <View className="gap-1">
        <Text variant="detail" weight="semibold" color="brand">
          {t('training.lessonPosition', { position: lessons.indexOf(lesson) + 1, total: lessons.length })}
        </Text>
        <Text variant="title" role="heading">
          {lesson.title[language]}
        </Text>
      </View>
      <Card>
        <FormattedText markdown={lesson.body[language]} />
      </Card>
      <ModuleSources trainingModule={trainingModule} />
    </>
  );
}
