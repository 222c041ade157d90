import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Facility } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/badge';
import { Card, RowGroup } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { IconSquare } from '@/components/ui/icon-square';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useShare } from '@/hooks/common/use-share';
import { useSavedContact } from '@/hooks/directory/use-saved-contacts';
import { formatAddress } from '@/lib/format-address';
import { formatPhone } from '@/lib/format-number';

import { LicenseBadge } from './license-badge';

/** The name, the state's contact details and the user's note. */
export function FacilitySummary({ facility }: { facility: Facility }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { copyText } = useShare();
  const note = useSavedContact(facility.id)?.note;
  const address = formatAddress(facility);
  return (
    <>
      <Card variant="inverse" className="gap-4 px-5 py-5">
        <View className="gap-1">
          <Text variant="subtitle" role="heading" color="on-inverse">
            {facility.name}
          </Text>
          <Text variant="detail" color="on-inverse-muted">
            {t('directory.cityAndCounty', { city: facility.city, county: facility.county })}
          </Text>
        </View>
        <View className="flex-row flex-wrap gap-1.5">
          <LicenseBadge facility={facility} />
          <Badge label={t('common.beds', { count: facility.beds })} />
        </View>
      </Card>
      <RowGroup>
        <Row
          leading={<IconSquare icon="location" tone="info" />}
          title={address}
          subtitle={t('directory.address')}
          action={
            <IconButton
              icon="copy"
              variant="plain"
              label={t('directory.copyAddress')}
              onPress={() => copyText(address)}
            />
          }
        />
        <Row
          leading={<IconSquare icon="phone" />}
          title={facility.phone ? formatPhone(facility.phone) : t('directory.noPhone')}
          subtitle={t('directory.phone')}
        />
        <Row
          leading={<IconSquare icon="edit" tone="warning" />}
          title={t(note ? 'directory.note' : 'directory.addNote')}
          subtitle={note}
          onPress={() => navigation.navigate('ContactNote', { facilityId: facility.id })}
        />
      </RowGroup>
    </>
  );
}
