import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '@/api/generated/types.gen';
import { Avatar } from '@/components/ui/avatar';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ChoiceRow } from '@/components/ui/choice-row';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import type { QueryState } from '@/components/ui/query-content';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { useTransferOwnership } from '@/hooks/claims/use-transfer-ownership';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useIsOnline } from '@/hooks/common/use-is-online';
import { useFacilityName } from '@/hooks/members/use-facility-name';
import { useMembers } from '@/hooks/members/use-members';
import type { RouteProps } from '@/navigation/route-params';

interface CandidateListProps {
  query: QueryState<unknown>;
  candidates: Member[];
  selectedId: string | undefined;
  onSelect: (membershipId: string) => void;
  onInvite: () => void;
}

function CandidateList({ query, candidates, selectedId, onSelect, onInvite }: CandidateListProps) {
  const { t } = useTranslation();
  const hasCandidates = candidates.length > 0;
  return (
    <QueryList
      query={{ ...query, data: query.data === undefined ? undefined : { items: candidates } }}
      role={hasCandidates ? 'radiogroup' : undefined}
      getKey={({ id }) => id}
      estimatedItemSize={80}
      renderItem={({ id, user, role }) => (
        <ChoiceRow
          role="radio"
          variant="card"
          label={user.displayName}
          description={t(`common.roles.${role}`)}
          leading={<Avatar name={user.displayName} />}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      )}
      header={
        hasCandidates && (
          <>
            <Banner tone="warning" icon="swap" message={t('claims.transfer.consequences')} />
            <Section title={t('claims.transfer.choose')} />
          </>
        )
      }
      emptyState={
        <EmptyState
          illustration="people"
          title={t('claims.transfer.emptyTitle')}
          message={t('claims.transfer.emptyMessage')}
          action={{ label: t('members.invite'), onPress: onInvite }}
        />
      }
    />
  );
}

export function TransferOwnershipScreen({ route }: RouteProps<'TransferOwnership'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { workspaceId } = route.params;
  const query = useMembers(workspaceId);
  const facilityName = useFacilityName(workspaceId);
  const transferOwnership = useTransferOwnership();
  const sheet = useDisclosure();
  const [selectedId, setSelectedId] = useState<string>();
  const candidates = query.data?.members.filter(({ role }) => role !== 'owner') ?? [];
  const successor = candidates.find(({ id }) => id === selectedId);

  return (
    <Screen
      title={t('claims.transfer.title')}
      subtitle={facilityName}
      footer={
        candidates.length > 0 && (
          <Button label={t('common.continue')} isDisabled={!successor || !isOnline} onPress={sheet.open} />
        )
      }
    >
      <CandidateList
        query={query}
        candidates={candidates}
        selectedId={selectedId}
        onSelect={setSelectedId}
        onInvite={() => navigation.navigate('InviteMember', { workspaceId })}
      />
      {successor && (
        <ConfirmSheet
          isOpen={sheet.isOpen}
          onClose={sheet.close}
          title={t('claims.transfer.confirmTitle', { name: successor.user.displayName })}
          message={t('claims.transfer.confirmMessage', { name: successor.user.displayName })}
          confirmLabel={t('claims.transfer.confirm')}
          isBusy={transferOwnership.isPending}
          onConfirm={() =>
            transferOwnership.mutate(
              { path: { workspaceId }, body: { membershipId: successor.id } },
              { onSuccess: () => navigation.goBack(), onSettled: sheet.close },
            )
          }
        />
      )}
    </Screen>
  );
}
