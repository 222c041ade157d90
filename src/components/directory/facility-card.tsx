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

/**
 * `children` go under the part that opens the facility, so they may hold controls. Each keystroke of a search renders
 * every view around the texts again, so margins position them.
 */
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
  const { licenseDisplayCode, ahcaStatus } = facility;
  const textClassName = isLargeText ? 'me-10' : 'me-10 ms-[52px]';
  return (
    <Card className="gap-3">
      <Touchable
        className="-m-4 p-4"
        onPress={() => navigation.navigate('FacilityDetail', { facilityId: facility.id })}
      >
        {!isLargeText && (
          <View className="absolute start-4 top-4">
            <IconSquare icon="facility" />
          </View>
        )}
        <Text variant="label" className={textClassName}>
          {facility.name}
        </Text>
        <Text variant="caption" color="muted" className={textClassName}>
          {[facility.city, facility.county].join(' · ')}
        </Text>
        <View className="mt-3 flex-row flex-wrap gap-1.5">
          <LicenseBadge facility={{ licenseDisplayCode, ahcaStatus }} />
          <Badge label={t('common.beds', { count: facility.beds })} />
          {facility.specialties?.map((specialty) => (
            <Badge key={specialty} label={t(`directory.specialtyShortNames.${specialty}`)} />
          ))}
        </View>
      </Touchable>
      <SaveContactButton facility={facility} variant="plain" className="absolute end-2 top-2" />
      {children}
    </Card>
  );
});
