import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconSquare } from '@/components/ui/icon-square';
import { ProgressCard } from '@/components/ui/progress-card';
import { Section } from '@/components/ui/section';
import { useDateFormat } from '@/hooks/common/use-date-format';
import { useFacilityName } from '@/hooks/members/use-facility-name';
import { useMemberships } from '@/hooks/members/use-memberships';
import { countCompletedLessons, findNextLesson, type LocalAssignment } from '@/lib/assignment-progress';
import { useLanguage } from '@/providers/language-provider';

import { AssignmentRow } from './assignment-row';
import { QueuedBadge } from './lesson-rows';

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

/** `assignments` is ordered by due date, earliest first. */
export function OwnAssignmentSections({ assignments }: { assignments: LocalAssignment[] }) {
  const { t } = useTranslation();
  if (assignments.length === 0) {
    return (
      <EmptyState illustration="study" title={t('training.ownEmptyTitle')} message={t('training.ownEmptyMessage')} />
    );
  }
  const unfinishedAssignments = assignments.filter(({ status }) => status !== 'complete');
  const sections = [
    { title: t('training.toDo'), items: unfinishedAssignments },
    { title: t('training.finished'), items: assignments.filter(({ status }) => status === 'complete').reverse() },
  ].filter(({ items }) => items.length > 0);
  return (
    <>
      <NextStepCard assignment={unfinishedAssignments[0]} />
      {sections.map(({ title, items }) => (
        <Section key={title} title={title}>
          <RowGroup>
            {items.map((assignment) => (
              <OwnAssignmentRow key={assignment.id} assignment={assignment} />
            ))}
          </RowGroup>
        </Section>
      ))}
    </>
  );
}
