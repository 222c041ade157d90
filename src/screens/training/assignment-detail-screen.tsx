import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Assignment } from '@/api/generated/types.gen';
import { AssigneeRow } from '@/components/training/assignee-row';
import { AssignmentActions } from '@/components/training/assignment-actions';
import { LessonRows } from '@/components/training/lesson-rows';
import { TrainingNotice } from '@/components/training/training-notice';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useProfile } from '@/hooks/account/use-profile';
import { useDateFormat } from '@/hooks/common/use-date-format';
import { useMembers } from '@/hooks/members/use-members';
import { useAssignment } from '@/hooks/training/use-assignment';
import type { RouteProps } from '@/navigation/route-params';
import { useLanguage } from '@/providers/language-provider';

function RepeatButton({ assignment: { workspaceId, moduleId, assignee } }: { assignment: Assignment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMembers(workspaceId).data?.members.find(({ user }) => user.id === assignee?.id);
  if (!member || member.role === 'owner') return null;
  return (
    <Button
      variant="surface"
      icon="repeat"
      label={t('training.assignAgain')}
      onPress={() => navigation.navigate('AssignModule', { workspaceId, moduleId, userId: member.user.id })}
    />
  );
}

export function AssignmentDetailScreen({ route }: RouteProps<'AssignmentDetail'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const profile = useProfile();
  const { formatDate } = useDateFormat();
  const { workspaceId, assignmentId } = route.params;
  const query = useAssignment(workspaceId, assignmentId);
  const openLesson = (lessonId: string) => navigation.navigate('Lesson', { assignmentId, lessonId });
  return (
    <Screen
      title={query.data?.moduleTitle[language] ?? t('training.title')}
      subtitle={query.data && t('training.assignedOn', { date: formatDate(query.data.assignedAt) })}
      offlineDetail={t('training.adminOffline')}
    >
      <ScrollContent>
        <QueryContent query={query}>
          {(assignment) => (
            <>
              <RowGroup>
                <AssigneeRow assignment={assignment} />
              </RowGroup>
              <LessonRows
                lessons={assignment.lessons}
                onOpen={assignment.assignee?.id === profile.id ? openLesson : undefined}
              />
              {assignment.status === 'complete' ? (
                <RepeatButton assignment={assignment} />
              ) : (
                <AssignmentActions assignment={assignment} />
              )}
              <TrainingNotice />
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
