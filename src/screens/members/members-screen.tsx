import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { OwnMembership } from '@/api/generated/types.gen';
import { ManagedWorkspaceGate } from '@/components/members/managed-workspace-gate';
import { MemberSections } from '@/components/members/member-sections';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { useIsOnline } from '@/hooks/common/use-is-online';

function WorkspaceMembers({ membership }: { membership: OwnMembership }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { workspaceId, facility } = membership;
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
      <MemberSections membership={membership} />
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
