import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LessonRows } from '@/components/training/lesson-rows';
import { ModuleSources } from '@/components/training/module-sources';
import { RemovedState } from '@/components/training/removed-state';
import { Button } from '@/components/ui/button';
import { ProgressCard } from '@/components/ui/progress-card';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useDateFormat } from '@/hooks/common/use-date-format';
import { useFacilityName } from '@/hooks/members/use-facility-name';
import { useOwnAssignment } from '@/hooks/training/use-own-training';
import { countCompletedLessons, findNextLesson, type LocalAssignment } from '@/lib/assignment-progress';
import type { RouteProps } from '@/navigation/route-params';
import { useLanguage } from '@/providers/language-provider';

export function OwnAssignmentScreen({ route }: RouteProps<'OwnAssignment'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { formatDate } = useDateFormat();
  const { assignmentId } = route.params;
  const { query, assignment, trainingModule } = useOwnAssignment(assignmentId);
  const nextLesson = assignment && findNextLesson(assignment);

  function openLesson(lessonId: string) {
    navigation.navigate('Lesson', { assignmentId, lessonId });
  }

  function formatStatus({ completedAt, isOverdue, dueDate }: LocalAssignment): string {
    if (completedAt) return t('training.completedAt', { time: formatDate(completedAt) });
    return t(isOverdue ? 'training.wasDueOn' : 'training.dueOn', { date: formatDate(dueDate) });
  }

  return (
    <Screen
      title={assignment?.moduleTitle[language] ?? t('training.myTraining')}
      subtitle={useFacilityName(assignment?.workspaceId)}
      footer={
        nextLesson && (
          <Button
            label={t(assignment.status === 'assigned' ? 'training.start' : 'common.continue')}
            onPress={() => openLesson(nextLesson.id)}
          />
        )
      }
    >
      <ScrollContent>
        <QueryContent query={query}>
          {() =>
            assignment && trainingModule ? (
              <>
                <ProgressCard
                  fraction={countCompletedLessons(assignment) / assignment.lessons.length}
                  title={formatStatus(assignment)}
                  message={trainingModule.summary[language]}
                />
                <LessonRows lessons={assignment.lessons} onOpen={openLesson} />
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
