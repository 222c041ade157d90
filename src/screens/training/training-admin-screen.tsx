import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AssignmentFilter, OwnMembership } from '@/api/generated/types.gen';
import { SurveySummaryButton } from '@/components/library/survey-summary-button';
import { ManagedWorkspaceGate } from '@/components/members/managed-workspace-gate';
import { CountTiles } from '@/components/training/count-tiles';
import { ModuleList } from '@/components/training/module-list';
import { ProgressList } from '@/components/training/progress-list';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useIsOnline } from '@/hooks/common/use-is-online';

const SEGMENTS = ['progress', 'modules'] as const;

function WorkspaceTraining({ membership: { workspaceId, facility } }: { membership: OwnMembership }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('progress');
  const [filter, setFilter] = useState<AssignmentFilter>();

  function applyFilter(newFilter: AssignmentFilter | undefined) {
    setFilter(newFilter);
    setSegment('progress');
  }

  const header = (
    <>
      <CountTiles
        workspaceId={workspaceId}
        value={segment === 'progress' ? filter : undefined}
        onChange={applyFilter}
      />
      <SegmentedControl
        options={SEGMENTS.map((value) => ({ value, label: t(`training.segments.${value}`) }))}
        value={segment}
        onChange={setSegment}
      />
    </>
  );

  return (
    <Screen
      title={t('training.title')}
      subtitle={facility.name}
      action={<SurveySummaryButton workspaceId={workspaceId} />}
      offlineDetail={t('training.adminOffline')}
      footer={
        <Button
          icon="add"
          label={t('training.assignModule')}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('AssignModule', { workspaceId })}
        />
      }
    >
      {segment === 'progress' ? (
        <ProgressList
          workspaceId={workspaceId}
          filter={filter}
          onClearFilter={() => setFilter(undefined)}
          header={header}
        />
      ) : (
        <ModuleList workspaceId={workspaceId} header={header} />
      )}
    </Screen>
  );
}

export function TrainingAdminScreen() {
  const { t } = useTranslation();
  return (
    <ManagedWorkspaceGate title={t('training.title')}>
      {(membership) => <WorkspaceTraining membership={membership} />}
    </ManagedWorkspaceGate>
  );
}
