import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { JoinedFacilities } from '@/components/members/joined-facilities';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconSquare } from '@/components/ui/icon-square';
import { LastSyncedText } from '@/components/ui/last-synced-text';
import { ProgressCard } from '@/components/ui/progress-card';
import { getVisibleData } from '@/components/ui/query-content';
import { QuerySectionList } from '@/components/ui/query-section-list';
import { useDateFormat } from '@/hooks/common/use-date-format';
import { useFacilityName } from '@/hooks/members/use-facility-name';
import { useMemberships } from '@/hooks/members/use-memberships';
import { useOwnTraining } from '@/hooks/training/use-own-training';
import { countCompletedLessons, findNextLesson, type LocalAssignment } from '@/lib/assignment-progress';
import { useLanguage } from '@/providers/language-provider';

import { AssignmentRow } from './assignment-row';
import { QueuedBadge } from './lesson-rows';
import { TrainingNotice } from './training-notice';

function OwnAssignmentRow({ assignment }: { assignment: LocalAssignment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { formatDate } = useDateFormat();
  const facilityName = useFacilityName(assignment.workspaceId);
  const hasSeveralFacilities = (useMemberships().data?.items.length ?? 0) > 1;
  const { id, moduleTitle, completedAt, dueDate, lessons } = assignment;
  return (
    <AssignmentRow
      assignment={assignment}
      title={moduleTitle[language]}
      leading={completedAt ? <IconSquare icon="check" /> : <IconSquare icon="training" tone="violet" />}
      details={[
        completedAt ? formatDate(completedAt) : t('training.dueOn', { date: formatDate(dueDate) }),
        hasSeveralFacilities && facilityName,
      ]}
      badge={lessons.some(({ isQueued }) => isQueued) ? <QueuedBadge /> : undefined}
      onPress={() => navigation.navigate('OwnAssignment', { assignmentId: id })}
    />
  );
}

function NextStepCard({ assignment }: { assignment: LocalAssignment | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const lesson = assignment && findNextLesson(assignment);
  if (!assignment || !lesson) {
    return <ProgressCard fraction={1} title={t('training.allDoneTitle')} message={t('training.allDoneMessage')} />;
  }
  return (
    <ProgressCard
      fraction={countCompletedLessons(assignment) / assignment.lessons.length}
      title={assignment.moduleTitle[language]}
      message={t('training.upNext', { title: lesson.title[language] })}
    >
      <Button
        label={t(assignment.status === 'assigned' ? 'training.start' : 'common.continue')}
        onPress={() => navigation.navigate('Lesson', { assignmentId: assignment.id, lessonId: lesson.id })}
      />
    </ProgressCard>
  );
}

export function OwnAssignmentSections() {
  const { t } = useTranslation();
  const query = useOwnTraining();
  // Ordered by due date, earliest first.
  const assignments = getVisibleData(query)?.assignments ?? [];
  const unfinishedAssignments = assignments.filter(({ status }) => status !== 'complete');
  const finishedAssignments = assignments.filter(({ status }) => status === 'complete').reverse();
  return (
    <QuerySectionList
      query={query}
      sections={[
        { key: 'unfinished', title: t('training.toDo'), items: unfinishedAssignments },
        { key: 'finished', title: t('training.finished'), items: finishedAssignments },
      ]}
      renderItem={(assignment) => <OwnAssignmentRow assignment={assignment} />}
      estimatedItemSize={84}
      header={assignments.length > 0 && <NextStepCard assignment={unfinishedAssignments[0]} />}
      emptyState={
        <EmptyState illustration="study" title={t('training.ownEmptyTitle')} message={t('training.ownEmptyMessage')} />
      }
      footer={
        <>
          <JoinedFacilities />
          <TrainingNotice />
          <LastSyncedText syncedAtMs={query.dataUpdatedAt} />
        </>
      }
    />
  );
}
