import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LessonContent } from '@/components/training/lesson-content';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useEnqueueEdit } from '@/hooks/common/use-edit-queue';
import { useIsOnline } from '@/hooks/common/use-is-online';
import { useOwnAssignment } from '@/hooks/training/use-own-training';
import { findNextLesson, type LocalAssignment, type LocalLesson } from '@/lib/assignment-progress';
import type { RouteProps } from '@/navigation/route-params';
import { useDevice } from '@/providers/environment-context';
import { useLanguage } from '@/providers/language-provider';

/** Completing a lesson does not open the next one, so a double tap cannot complete a lesson that was not read. */
function LessonFooter({ assignment, lesson }: { assignment: LocalAssignment; lesson: LocalLesson }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const { haptics } = useDevice();
  const enqueueEdit = useEnqueueEdit();
  const { id: assignmentId, workspaceId } = assignment;
  const nextLesson = findNextLesson(assignment);

  function markComplete() {
    haptics.playSelection();
    enqueueEdit('lessonCompletion', { workspaceId, assignmentId, lessonId: lesson.id }, lesson.title[language]);
  }

  if (!lesson.completedAt) return <Button icon="check" label={t('training.markComplete')} onPress={markComplete} />;
  const message = t(nextLesson ? 'training.lessonComplete' : 'training.moduleComplete');
  return (
    <>
      {lesson.isQueued && !isOnline ? (
        <Banner tone="warning" icon="clock" maxScale={1.3} message={`${message} ${t('training.queuedDetail')}`} />
      ) : (
        <Banner tone="success" icon="checkCircle" maxScale={1.3} message={message} />
      )}
      {nextLesson ? (
        <Button
          label={t('training.nextLesson')}
          onPress={() => navigation.navigate('Lesson', { assignmentId, lessonId: nextLesson.id })}
        />
      ) : (
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      )}
    </>
  );
}

export function LessonScreen({ route }: RouteProps<'Lesson'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { assignmentId, lessonId } = route.params;
  const { query, assignment, trainingModule } = useOwnAssignment(assignmentId);
  const lesson = assignment?.lessons.find(({ id }) => id === lessonId);
  return (
    <Screen
      title={assignment?.moduleTitle[language] ?? t('training.myTraining')}
      footer={assignment && lesson && <LessonFooter assignment={assignment} lesson={lesson} />}
    >
      {/* The key resets the scroll position for the next lesson. */}
      <ScrollContent key={lessonId}>
        <QueryContent query={query}>
          {() => <LessonContent trainingModule={trainingModule} lessonId={lessonId} />}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
