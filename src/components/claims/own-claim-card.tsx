import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OwnFacilityClaim } from '@/api/generated/types.gen';
import { Card, Divider } from '@/components/ui/card';
import { IconSquare } from '@/components/ui/icon-square';
import { Row } from '@/components/ui/row';

import { ClaimAction } from './claim-action';
import { ReviewStatus } from './review-status';

/** `isLatest` is false for a claim that a later one on the same facility has superseded. */
export function OwnClaimCard({ claim, isLatest }: { claim: OwnFacilityClaim; isLatest: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: facilityId, name, city, licenseNumber } = claim.facility;
  return (
    <Card className="gap-3">
      <View className="-mt-3">
        <Row
          title={name}
          subtitle={t('claims.facilityLine', { city, licenseNumber })}
          leading={<IconSquare icon="facility" />}
          onPress={() => navigation.navigate('FacilityDetail', { facilityId })}
        />
        <Divider />
      </View>
      <ReviewStatus review={claim} />
      {isLatest && claim.status !== 'revoked' && <ClaimAction claim={claim} facilityId={facilityId} />}
    </Card>
  );
}
