import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ListingGrant } from '@/api/generated/types.gen';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { useDateFormat } from '@/hooks/common/use-date-format';
import { useIsOnline } from '@/hooks/common/use-is-online';

import { MemberRoleBadge } from './member-role-badge';

export function ListingGrantCard({ grant, onRevoke }: { grant: ListingGrant; onRevoke: () => void }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const isOnline = useIsOnline();
  const { displayName: name, email, memberRole, isOwn } = grant;
  const approval = t('listings.grants.approvedOn', { date: formatDate(grant.approvedAt) });
  return (
    <RowGroup>
      <View className="pb-3.5">
        <Row
          title={name}
          subtitle={email ? `${email}\n${approval}` : approval}
          leading={<Avatar name={name} isOwn={isOwn} />}
          trailing={isOwn && <Badge label={t('common.you')} />}
        />
        <View className="flex-row flex-wrap gap-2">
          <MemberRoleBadge memberRole={memberRole} />
          {grant.isListingAuthor && <Badge tone="info" icon="edit" label={t('listings.grants.listingAuthor')} />}
        </View>
        {grant.canRevoke && (
          <Button
            variant="secondary"
            size="small"
            className="mt-3"
            label={t('listings.grants.revoke')}
            accessibilityLabel={t('listings.grants.revokeNamed', { name })}
            isDisabled={!isOnline}
            onPress={onRevoke}
          />
        )}
      </View>
    </RowGroup>
  );
}
