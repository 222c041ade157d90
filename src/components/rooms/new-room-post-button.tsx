import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/button';
import { useIsOnline } from '@/hooks/common/use-is-online';
import { listEligibleFacilities, useRoomEligibility } from '@/hooks/rooms/use-room-eligibility';

export function NewRoomPostButton({ size }: Pick<ButtonProps, 'size'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { data: eligibility } = useRoomEligibility();
  const isEligible = listEligibleFacilities(eligibility).length > 0;
  return (
    <Button
      size={size}
      icon={eligibility && !isEligible ? 'lock' : 'add'}
      className="shrink"
      label={t('rooms.newPost')}
      isDisabled={!isEligible || !isOnline}
      onPress={() => navigation.navigate('RoomEditor')}
    />
  );
}
