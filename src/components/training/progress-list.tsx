import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AssignmentFilter } from '@/api/generated/types.gen';
import { RowGroup } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { LastSyncedText } from '@/components/ui/last-synced-text';
import { QueryList } from '@/components/ui/query-list';
import { Section } from '@/components/ui/section';
import { useDateFormat } from '@/hooks/common/use-date-format';
import { useAssignments } from '@/hooks/training/use-assignments';
import { groupAssignments, type AssignmentGroup } from '@/lib/assignment-progress';
import { useLanguage } from '@/providers/language-provider';

import { AssigneeRow } from './assignee-row';
import { TrainingNotice } from './training-notice';

function GroupSection({ group }: { group: AssignmentGroup }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { formatDate } = useDateFormat();
  return (
    <Section title={group.moduleTitle[language]} detail={t('training.dueOn', { date: formatDate(group.dueDate) })}>
      <RowGroup>
        {group.assignments.map((assignment) => {
          const params = { workspaceId: assignment.workspaceId, assignmentId: assignment.id };
          return (
            <AssigneeRow
              key={assignment.id}
              assignment={assignment}
              onPress={() => navigation.navigate('AssignmentDetail', params)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}

interface ProgressListProps {
  workspaceId: string;
  filter: AssignmentFilter | undefined;
  onClearFilter: () => void;
  header: ReactNode;
}

export function ProgressList({ workspaceId, filter, onClearFilter, header }: ProgressListProps) {
  const { t } = useTranslation();
  const query = useAssignments(workspaceId, filter);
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
    <QueryList
      query={{ ...query, data: query.data && { items: groupAssignments(query.data.items) } }}
      getKey={({ key }) => key}
      renderItem={(group) => <GroupSection group={group} />}
      header={header}
      emptyState={emptyState}
      estimatedItemSize={220}
      footer={
        <>
          <TrainingNotice />
          <LastSyncedText syncedAtMs={query.dataUpdatedAt} />
        </>
      }
    />
  );
}
