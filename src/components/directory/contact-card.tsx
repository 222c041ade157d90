import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SavedContact } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useOpenUrl } from '@/hooks/common/use-open-url';

import { FacilityCard } from './facility-card';
import { ShareFacilitySheet } from './share-facility-sheet';

const ACTION_PROPS = { variant: 'secondary', size: 'small', className: 'grow' } as const;

export function ContactCard({ contact: { facility, note } }: { contact: SavedContact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const shareSheet = useDisclosure();
  const { id: facilityId, name, phone } = facility;
  return (
    <FacilityCard facility={facility}>
      {note ? (
        <View className="rounded-xl bg-background px-3 py-2.5">
          <Text variant="detail" numberOfLines={4}>
            {note}
          </Text>
        </View>
      ) : null}
      <ButtonRow>
        {phone ? (
          <Button
            {...ACTION_PROPS}
            variant="primary"
            icon="phone"
            label={t('common.call')}
            accessibilityLabel={t('directory.callFacility', { name })}
            onPress={() => openUrl(`tel:${phone}`)}
          />
        ) : null}
        <Button
          {...ACTION_PROPS}
          icon="edit"
          label={t('directory.noteShort')}
          accessibilityLabel={t('directory.editNote', { name })}
          onPress={() => navigation.navigate('ContactNote', { facilityId })}
        />
        <Button
          {...ACTION_PROPS}
          icon="share"
          label={t('common.share')}
          accessibilityLabel={`${t('common.share')}: ${name}`}
          onPress={shareSheet.open}
        />
      </ButtonRow>
      <ShareFacilitySheet facility={facility} isOpen={shareSheet.isOpen} onClose={shareSheet.close} />
    </FacilityCard>
  );
}
