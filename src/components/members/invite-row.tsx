import { useTranslation } from 'react-i18next';

import type { Invite } from '@/api/generated/types.gen';
import { ActionSheet } from '@/components/ui/action-sheet';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { IconSquare } from '@/components/ui/icon-square';
import { Row } from '@/components/ui/row';
import { useDateFormat } from '@/hooks/common/use-date-format';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useCancelInvite, useResendInvite } from '@/hooks/members/use-invite-mutations';
import { showToast } from '@/stores/toast';

export function InviteRow({ invite, workspaceId }: { invite: Invite; workspaceId: string }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const menu = useDisclosure();
  const confirmation = useDisclosure();
  const resendInvite = useResendInvite();
  const cancelInvite = useCancelInvite();
  const { email, role, sentAt } = invite;
  const request = { path: { workspaceId, inviteId: invite.id } };

  function confirmCancellation() {
    cancelInvite.mutate(request, {
      onSuccess: () => showToast(t('members.inviteCancelled')),
      onSettled: confirmation.close,
    });
  }

  return (
    <>
      <Row
        title={email}
        subtitle={[t(`common.roles.${role}`), t('members.sentOn', { date: formatDate(sentAt) })].join(' · ')}
        leading={<IconSquare icon="mail" tone="warning" />}
        action={
          <IconButton icon="more" variant="plain" label={t('members.options', { name: email })} onPress={menu.open} />
        }
      />
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={email}
        actions={[
          {
            label: t('members.resend'),
            icon: 'refresh',
            onPress: () => resendInvite.mutate(request, { onSuccess: () => showToast(t('members.sent', { email })) }),
          },
          { label: t('members.cancelInvite'), icon: 'close', isDestructive: true, onPress: confirmation.open },
        ]}
      />
      <ConfirmSheet
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        title={t('members.cancelTitle')}
        message={t('members.cancelMessage', { email })}
        confirmLabel={t('members.cancelInvite')}
        cancelLabel={t('members.keepInvite')}
        isBusy={cancelInvite.isPending}
        onConfirm={confirmCancellation}
      />
    </>
  );
}
