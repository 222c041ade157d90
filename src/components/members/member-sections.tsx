import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { MemberList, OwnMembership } from '@/api/generated/types.gen';
import { RowGroup } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconSquare } from '@/components/ui/icon-square';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/common/use-disclosure';

import { InviteRow } from './invite-row';
import { LeaveFacilitySheet } from './leave-facility-sheet';
import { MemberRow } from './member-row';

function ExitRow({ membership }: { membership: OwnMembership }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leaveSheet = useDisclosure();
  if (membership.role === 'owner') {
    return (
      <Row
        title={t('claims.transfer.title')}
        subtitle={t('members.transferHint')}
        leading={<IconSquare icon="swap" tone="neutral" />}
        onPress={() => navigation.navigate('TransferOwnership', { workspaceId: membership.workspaceId })}
      />
    );
  }
  return (
    <>
      <Row
        title={t('members.leave')}
        titleColor="danger"
        leading={<IconSquare icon="signOut" tone="danger" />}
        onPress={leaveSheet.open}
      />
      {leaveSheet.isOpen && (
        <LeaveFacilitySheet membership={membership} onClose={leaveSheet.close} onLeft={() => navigation.goBack()} />
      )}
    </>
  );
}

export function MemberSections({ list, membership }: { list: MemberList; membership: OwnMembership }) {
  const { t } = useTranslation();
  const { members, invites } = list;
  return (
    <>
      <Section title={t('members.team')} detail={t('members.peopleCount', { count: members.length })}>
        <RowGroup>
          {members.map((member) => (
            <MemberRow key={member.id} member={member} ownMembership={membership} />
          ))}
        </RowGroup>
      </Section>
      {invites.length > 0 && (
        <Section title={t('members.pending')}>
          <RowGroup>
            {invites.map((invite) => (
              <InviteRow key={invite.id} invite={invite} workspaceId={membership.workspaceId} />
            ))}
          </RowGroup>
          <Text variant="caption" color="muted">
            {t('members.pendingHint')}
          </Text>
        </Section>
      )}
      {members.length > 1 && (
        <RowGroup>
          <ExitRow membership={membership} />
        </RowGroup>
      )}
      {members.length === 1 && invites.length === 0 && (
        <EmptyState illustration="people" title={t('members.emptyTitle')} message={t('members.emptyMessage')} />
      )}
    </>
  );
}
