import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { OwnMembership } from '@/api/generated/types.gen';
import { ManagedWorkspaceGate } from '@/components/members/managed-workspace-gate';
import { MemberSections } from '@/components/members/member-sections';
import { Button } from '@/components/ui/button';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { useIsOnline } from '@/hooks/common/use-is-online';
import { useMembers } from '@/hooks/members/use-members';

function WorkspaceMembers({ membership }: { membership: OwnMembership }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { workspaceId, facility } = membership;
  const members = useMembers(workspaceId);
  return (
    <Screen
      title={t('members.title')}
      subtitle={facility.name}
      offlineDetail={t('members.offline')}
      footer={
        <Button
          icon="personAdd"
          label={t('members.invite')}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('InviteMember', { workspaceId })}
        />
      }
    >
      <ScrollContent>
        <QueryContent query={members} skeleton={<CardsSkeleton lineCount={0} />}>
          {(list) => <MemberSections list={list} membership={membership} />}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}

export function MembersScreen() {
  const { t } = useTranslation();
  return (
    <ManagedWorkspaceGate title={t('members.title')}>
      {(membership) => <WorkspaceMembers membership={membership} />}
    </ManagedWorkspaceGate>
  );
}
