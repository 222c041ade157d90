import { useTranslation } from 'react-i18next';

import type { BlockedUser } from '@/api/generated/types.gen';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { useDateFormat } from '@/hooks/common/use-date-format';
import { useUnblockUser } from '@/hooks/safety/use-blocks';
import { showToast } from '@/stores/toast';

export function BlockedUserCard({ user }: { user: BlockedUser }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const unblockUser = useUnblockUser();
  const name = user.displayName;
  return (
    <RowGroup>
      <Row
        title={name}
        subtitle={t('safety.blockedOn', { date: formatDate(user.blockedAt) })}
        leading={<Avatar name={name} />}
        trailing={
          <Button
            variant="secondary"
            size="small"
            label={t('safety.unblock')}
            accessibilityLabel={t('safety.unblockUser', { name })}
            isBusy={unblockUser.isPending}
            onPress={() =>
              unblockUser.mutate(
                { path: { userId: user.id } },
                { onSuccess: () => showToast(t('safety.unblocked', { name })) },
              )
            }
          />
        }
      />
    </RowGroup>
  );
}
