import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LessonRows } from '@/components/training/lesson-rows';
import { ModuleSources } from '@/components/training/module-sources';
import { RemovedState } from '@/components/training/removed-state';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { useTrainingModules } from '@/hooks/training/use-training-modules';
import type { RouteProps } from '@/navigation/route-params';
import { useLanguage } from '@/providers/language-provider';

export function ModulePreviewScreen({ route: { params } }: RouteProps<'ModulePreview'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const modules = useTrainingModules(params.workspaceId);
  const trainingModule = modules.data?.items.find(({ id }) => id === params.moduleId);
  const assignButton = (
    <Button icon="add" label={t('training.assignThis')} onPress={() => navigation.navigate('AssignModule', params)} />
  );
  return (
    <Screen title={t('training.preview')} footer={trainingModule && assignButton}>
      <ScrollContent>
        <QueryContent query={modules}>
          {() =>
            trainingModule ? (
              <>
                <Card variant="inverse" className="gap-1.5">
                  <Text variant="subtitle" color="on-inverse" role="heading">
                    {trainingModule.title[language]}
                  </Text>
                  <Text color="on-inverse-muted">{trainingModule.summary[language]}</Text>
                </Card>
                <LessonRows
                  lessons={trainingModule.lessons}
                  onOpen={(lessonId) => navigation.navigate('LessonPreview', { ...params, lessonId })}
                />
                <ModuleSources trainingModule={trainingModule} />
              </>
            ) : (
              <RemovedState />
            )
          }
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
