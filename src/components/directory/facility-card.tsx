import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Facility } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { IconSquare } from '@/components/ui/icon-square';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAppearance } from '@/providers/appearance-provider';

import { LicenseBadge } from './license-badge';
import { SaveContactButton } from './save-contact-button';

/** `children` go under the part that opens the facility, so they may hold controls. */
export const FacilityCard = memo(function FacilityCard({
  facility,
  children,
}: {
  facility: Facility;
  children?: ReactNode;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText } = useAppearance();
  return (
    <Card className="gap-3">
      <Touchable
        className="-m-4 gap-3 p-4"
        onPress={() => navigation.navigate('FacilityDetail', { facilityId: facility.id })}
      >
        <View className="flex-row gap-3 pe-10">
          {!isLargeText && <IconSquare icon="facility" />}
          <View className="flex-1">
            <Text variant="label">{facility.name}</Text>
            <Text variant="caption" color="muted">
              {[facility.city, facility.county].join(' · ')}
            </Text>
          </View>
        </View>
        <View className="flex-row flex-wrap gap-1.5">
          <LicenseBadge facility={facility} />
          <Badge label={t('common.beds', { count: facility.beds })} />
          {facility.specialties?.map((specialty) => (
            <Badge key={specialty} label={t(`directory.specialtyShortNames.${specialty}`)} />
          ))}
        </View>
      </Touchable>
      <View className="absolute end-2 top-2">
        <SaveContactButton facility={facility} variant="plain" />
      </View>
      {children}
    </Card>
  );
});
