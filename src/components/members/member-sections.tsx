import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Invite, Member, MemberList, OwnMembership } from '@/api/generated/types.gen';
import { RowGroup } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconSquare } from '@/components/ui/icon-square';
import { getVisibleData } from '@/components/ui/query-content';
import { QuerySectionList } from '@/components/ui/query-section-list';
import { Row } from '@/components/ui/row';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useMembers } from '@/hooks/members/use-members';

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

function MembersFooter({ list: { members, invites }, membership }: { list: MemberList; membership: OwnMembership }) {
  const { t } = useTranslation();
  if (members.length > 1) {
    return (
      <RowGroup>
        <ExitRow membership={membership} />
      </RowGroup>
    );
  }
  if (invites.length > 0) return null;
  return <EmptyState illustration="people" title={t('members.emptyTitle')} message={t('members.emptyMessage')} />;
}

export function MemberSections({ membership }: { membership: OwnMembership }) {
  const { t } = useTranslation();
  const query = useMembers(membership.workspaceId);
  const list = getVisibleData(query);
  const { members = [], invites = [] } = list ?? {};
  return (
    <QuerySectionList<Member | Invite>
      query={query}
      sections={[
        {
          key: 'members',
          title: t('members.team'),
          detail: t('members.peopleCount', { count: members.length }),
          items: members,
        },
        { key: 'invites', title: t('members.pending'), note: t('members.pendingHint'), items: invites },
      ]}
      renderItem={(item) =>
        'user' in item ? (
          <MemberRow member={item} ownMembership={membership} />
        ) : (
          <InviteRow invite={item} workspaceId={membership.workspaceId} />
        )
      }
      estimatedItemSize={65}
      skeleton={<CardsSkeleton lineCount={0} />}
      footer={list && <MembersFooter list={list} membership={membership} />}
    />
  );
}
