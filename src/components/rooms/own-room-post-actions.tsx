import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { RoomPost } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { useIsOnline } from '@/hooks/common/use-is-online';
import { listEligibleFacilities, useRoomEligibility } from '@/hooks/rooms/use-room-eligibility';
import { useConfirmRoomAvailability } from '@/hooks/rooms/use-room-post-mutations';
import { showToast } from '@/stores/toast';

import { OwnRoomPostMenu } from './own-room-post-menu';

export function OwnRoomPostActions({ post }: { post: RoomPost }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const confirmAvailability = useConfirmRoomAvailability();
  const isEligible = listEligibleFacilities(useRoomEligibility().data).some(({ id }) => id === post.facility.id);
  const postId = post.id;

  function openEditor() {
    navigation.navigate('RoomEditor', { postId });
  }

  return (
    <ButtonRow>
      {post.status === 'open' && (
        <Button
          size="small"
          icon="check"
          className="grow"
          label={t('rooms.stillAvailable')}
          isBusy={confirmAvailability.isPending}
          isDisabled={!isOnline}
          onPress={() =>
            confirmAvailability.mutate({ path: { postId } }, { onSuccess: () => showToast(t('rooms.confirmed')) })
          }
        />
      )}
      <Button
        size="small"
        variant="secondary"
        className="grow"
        label={t(post.status === 'open' ? 'common.edit' : 'rooms.postAgain')}
        isDisabled={!isOnline || !isEligible || post.isHidden}
        onPress={openEditor}
      />
      <OwnRoomPostMenu post={post} variant="secondary" />
    </ButtonRow>
  );
}
