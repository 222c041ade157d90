import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Member, OwnMembership } from '@/api/generated/types.gen';
import { ActionSheet } from '@/components/ui/action-sheet';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { useProfile } from '@/hooks/account/use-profile';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useRevokeMember } from '@/hooks/members/use-member-mutations';
import { showToast } from '@/stores/toast';

export function MemberRow({ member, ownMembership }: { member: Member; ownMembership: OwnMembership }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const menu = useDisclosure();
  const confirmation = useDisclosure();
  const revokeMember = useRevokeMember();
  const { workspaceId } = ownMembership;
  const { id: userId, displayName: name } = member.user;
  const isOwn = useProfile().id === userId;
  const hasMenu = !isOwn && member.role !== 'owner';

  function confirmRevocation() {
    revokeMember.mutate(
      { path: { workspaceId, membershipId: member.id } },
      { onSuccess: () => showToast(t('members.revoked', { name })), onSettled: confirmation.close },
    );
  }

  return (
    <>
      <Row
        title={name}
        subtitle={t(`common.roles.${member.role}`)}
        leading={<Avatar name={name} isOwn={isOwn} />}
        trailing={isOwn && <Badge label={t('common.you')} />}
        action={
          hasMenu && (
            <IconButton icon="more" variant="plain" label={t('members.options', { name })} onPress={menu.open} />
          )
        }
      />
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={name}
        actions={[
          {
            label: t('training.assignModule'),
            icon: 'training',
            onPress: () => navigation.navigate('AssignModule', { workspaceId, userId }),
          },
          ownMembership.role === 'owner' && {
            label: t('members.revoke'),
            icon: 'block',
            isDestructive: true,
            onPress: confirmation.open,
          },
        ]}
      />
      <ConfirmSheet
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        title={t('members.revokeTitle', { name })}
        message={t('members.revokeMessage')}
        confirmLabel={t('members.revoke')}
        isBusy={revokeMember.isPending}
        onConfirm={confirmRevocation}
      />
    </>
  );
}
