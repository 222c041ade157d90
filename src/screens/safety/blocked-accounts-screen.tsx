import { useTranslation } from 'react-i18next';

import { BlockedUserCard } from '@/components/safety/blocked-user-card';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useBlockedUsers } from '@/hooks/safety/use-blocks';

export function BlockedAccountsScreen() {
  const { t } = useTranslation();
  const blockedUsers = useBlockedUsers();
  return (
    <Screen title={t('safety.blockedAccounts')}>
      <QueryList
        query={blockedUsers}
        getKey={(user) => user.id}
        renderItem={(user) => <BlockedUserCard user={user} />}
        header={
          <Text variant="detail" color="muted">
            {t('safety.blockedAccountsMessage')}
          </Text>
        }
        skeleton={<CardsSkeleton lineCount={0} />}
        emptyState={
          <EmptyState illustration="messages" title={t('safety.noBlocksTitle')} message={t('safety.noBlocksMessage')} />
        }
      />
    </Screen>
  );
}
