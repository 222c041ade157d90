import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AssignmentFilter } from '@/api/generated/types.gen';
import { EmptyState } from '@/components/ui/empty-state';
import { LastSyncedText } from '@/components/ui/last-synced-text';
import { QuerySectionList } from '@/components/ui/query-section-list';
import { useDateFormat } from '@/hooks/common/use-date-format';
import { useAssignments } from '@/hooks/training/use-assignments';
import { groupAssignments } from '@/lib/assignment-progress';
import { useLanguage } from '@/providers/language-provider';

import { AssigneeRow } from './assignee-row';
import { TrainingNotice } from './training-notice';

interface ProgressListProps {
  workspaceId: string;
  filter: AssignmentFilter | undefined;
  onClearFilter: () => void;
  header: ReactNode;
}

export function ProgressList({ workspaceId, filter, onClearFilter, header }: ProgressListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { formatDate } = useDateFormat();
  const query = useAssignments(workspaceId, filter);
  const sections = groupAssignments(query.data?.items ?? []).map(({ key, moduleTitle, dueDate, assignments }) => ({
    key,
    title: moduleTitle[language],
    detail: t('training.dueOn', { date: formatDate(dueDate) }),
    items: assignments,
  }));
  const emptyState = filter ? (
    <EmptyState
      illustration={filter === 'overdue' ? 'done' : 'search'}
      title={t(`training.emptyFilterTitles.${filter}`)}
      message={t('training.emptyFilterMessage')}
      action={{ label: t('training.showAll'), variant: 'surface', onPress: onClearFilter }}
    />
  ) : (
    <EmptyState illustration="people" title={t('training.emptyTitle')} message={t('training.emptyMessage')} />
  );
  return (
    <QuerySectionList
      query={query}
      sections={sections}
      renderItem={(assignment) => (
        <AssigneeRow
          assignment={assignment}
          onPress={() => navigation.navigate('AssignmentDetail', { workspaceId, assignmentId: assignment.id })}
        />
      )}
      header={header}
      emptyState={emptyState}
      estimatedItemSize={68}
      footer={
        <>
          <TrainingNotice />
          <LastSyncedText syncedAtMs={query.dataUpdatedAt} />
        </>
      }
    />
  );
}
