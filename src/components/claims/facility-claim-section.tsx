import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ClaimState, Facility } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconSquare } from '@/components/ui/icon-square';
import { RefreshFailureBanner } from '@/components/ui/query-content';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useClaimState } from '@/hooks/claims/use-claim-state';

import { ClaimAction } from './claim-action';
import { ReviewStatus } from './review-status';

function ClaimPrompt({ owner, facility }: ClaimState) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card className="gap-3">
      <View className="flex-row gap-3">
        <IconSquare icon={owner === 'other' ? 'review' : 'facility'} />
        <View className="flex-1">
          <Text variant="label" role="heading">
            {t(`claims.prompts.${owner}.title`)}
          </Text>
          <Text variant="detail" color="muted">
            {t(`claims.prompts.${owner}.message`)}
          </Text>
        </View>
      </View>
      <Button
        variant={owner === 'other' ? 'secondary' : 'primary'}
        size="small"
        label={t('claims.claimFacility')}
        onPress={() => navigation.navigate('ClaimForm', { facilityId: facility.id })}
      />
    </Card>
  );
}

/** Shows the user's claim on `facility`, or offers to file one. Offline it shows only what is already loaded. */
export function FacilityClaimSection({ facility }: { facility: Pick<Facility, 'id'> }) {
  const { t } = useTranslation();
  const query = useClaimState(facility.id);
  if (!query.data) return query.error ? <RefreshFailureBanner query={query} /> : <CardsSkeleton cardCount={1} />;
  const { claim } = query.data;
  if (!claim || claim.status === 'revoked') return <ClaimPrompt {...query.data} />;
  return (
    <Card className="gap-3">
      <Text variant="label" role="heading">
        {t('claims.yourClaim')}
      </Text>
      <ReviewStatus review={claim} />
      <ClaimAction claim={claim} facilityId={facility.id} />
    </Card>
  );
}
