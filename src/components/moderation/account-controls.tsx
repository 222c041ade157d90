import { useTranslation } from 'react-i18next';

import type { AccountAction, ModeratedAccount } from '@/api/generated/types.gen';
import { FactRow } from '@/components/ui/fact-row';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconSquare } from '@/components/ui/icon-square';
import { SwitchRow } from '@/components/ui/switch-row';
import { useProfile } from '@/hooks/account/use-profile';
import { useDateFormat } from '@/hooks/common/use-date-format';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useDecideAccount } from '@/hooks/moderation/use-decide-account';

import { AccountRow } from './account-row';

export function AccountControls({ account }: { account: ModeratedAccount }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const isOwnAccount = useProfile().id === account.id;
  const decideAccount = useDecideAccount();
  const sheet = useDisclosure();
  const { isSuspended, displayName: name } = account;
  const sheetKey = isSuspended ? 'reinstate' : 'suspend';

  function submitDecision(action: AccountAction) {
    decideAccount.mutate({ path: { userId: account.id }, body: { action } }, { onSettled: sheet.close });
  }

  return (
    <>
      <RowGroup>
        <AccountRow account={account} />
        <FactRow label={t('moderation.account.joined')} value={formatDate(account.createdAt, 'medium')} />
        <SwitchRow
          title={t('moderation.account.assistant')}
          subtitle={t(account.aiEligible ? 'moderation.account.eligible' : 'moderation.account.notEligible')}
          leading={<IconSquare icon="assistant" tone="info" />}
          value={account.aiEligible}
          isDisabled={isOwnAccount || decideAccount.isPending}
          onChange={(isOn) => submitDecision(isOn ? 'ai_enabled' : 'ai_disabled')}
        />
      </RowGroup>
      {isOwnAccount ? (
        <Banner icon="lock" message={t('problems.own_case')} />
      ) : (
        <Button
          variant={isSuspended ? 'surface' : 'danger'}
          label={t(`moderation.actions.${sheetKey}.label`)}
          onPress={sheet.open}
        />
      )}
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t(`moderation.actions.${sheetKey}.title`, { name })}
        message={t(`moderation.actions.${sheetKey}.message`)}
        confirmLabel={t(`moderation.actions.${sheetKey}.confirm`)}
        isDestructive={!isSuspended}
        isBusy={decideAccount.isPending}
        onConfirm={() => submitDecision(isSuspended ? 'account_reinstated' : 'account_suspended')}
      />
    </>
  );
}
