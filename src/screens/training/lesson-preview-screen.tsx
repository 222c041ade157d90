import { useTranslation } from 'react-i18next';

import { LessonContent } from '@/components/training/lesson-content';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useTrainingModules } from '@/hooks/training/use-training-modules';
import type { RouteProps } from '@/navigation/route-params';
import { useLanguage } from '@/providers/language-provider';

export function LessonPreviewScreen({ route }: RouteProps<'LessonPreview'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { workspaceId, moduleId, lessonId } = route.params;
  const modules = useTrainingModules(workspaceId);
  const trainingModule = modules.data?.items.find(({ id }) => id === moduleId);
  return (
    <Screen title={t('training.preview')} subtitle={trainingModule?.title[language]}>
      <ScrollContent>
        <QueryContent query={modules}>
          {() => <LessonContent trainingModule={trainingModule} lessonId={lessonId} />}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
