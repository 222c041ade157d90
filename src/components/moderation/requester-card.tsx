import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ModeratedAccount } from '@/api/generated/types.gen';
import { FactRow } from '@/components/ui/fact-row';
import { RowGroup } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useDateFormat } from '@/hooks/common/use-date-format';

import { AccountRow } from './account-row';

interface RequesterCardProps {
  request: { user: ModeratedAccount; createdAt: string; note?: string };
  /** More FactRows. */
  children?: ReactNode;
}

export function RequesterCard({ request: { user, createdAt, note }, children }: RequesterCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  return (
    <RowGroup>
      <AccountRow account={user} />
      {note ? <Text className="py-3">{note}</Text> : null}
      {children}
      <FactRow label={t('moderation.sent')} value={formatDate(createdAt, 'dateTime')} />
    </RowGroup>
  );
}
