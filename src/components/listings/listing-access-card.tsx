import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ListingState } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';

const STATUS_TONES = { pending: 'warning', approved: 'success', rejected: 'danger', revoked: 'neutral' } as const;

export function ListingAccessCard({ facilityId, state }: { facilityId: string; state: ListingState }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { access, canManageGrants } = state;
  const isApproved = access?.status === 'approved';
  return (
    <Card className="gap-3">
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="label" role="heading">
            {t('listings.title')}
          </Text>
          {access && <Badge tone={STATUS_TONES[access.status]} label={t(`listings.statuses.${access.status}`)} />}
        </View>
        <Text variant="detail" color="muted">
          {t(`listings.statusMessages.${access?.status ?? 'none'}`)}
        </Text>
      </View>
      {access?.rejectionReason ? <Banner tone="danger" message={access.rejectionReason} /> : null}
      {access?.status !== 'pending' && (
        <Button
          variant="secondary"
          size="small"
          label={t(isApproved ? 'listings.edit' : 'listings.requestAccess')}
          onPress={() => navigation.navigate(isApproved ? 'ListingEditor' : 'ListingAccessForm', { facilityId })}
        />
      )}
      {canManageGrants && (
        <Button
          variant="secondary"
          size="small"
          label={t('listings.grants.title')}
          onPress={() => navigation.navigate('ListingGrants', { facilityId })}
        />
      )}
    </Card>
  );
}
