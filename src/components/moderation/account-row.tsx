import { useTranslation } from 'react-i18next';

import type { ModeratedAccount } from '@/api/generated/types.gen';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/row';

export function AccountRow({ account }: { account: ModeratedAccount }) {
  const { t } = useTranslation();
  const { displayName, email, isSuspended, isAwaitingDeletion } = account;
  const restriction = t(isSuspended ? 'moderation.account.suspended' : 'moderation.account.awaitingDeletion');
  return (
    <Row
      title={displayName}
      subtitle={email}
      leading={<Avatar name={displayName} />}
      trailing={(isSuspended || isAwaitingDeletion) && <Badge tone="danger" label={restriction} />}
    />
  );
}
