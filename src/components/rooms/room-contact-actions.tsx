import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { RoomPost } from '@/api/generated/types.gen';
import { BlockUserSheet } from '@/components/safety/block-user-sheet';
import { ReportSheet } from '@/components/safety/report-sheet';
import { ActionSheet } from '@/components/ui/action-sheet';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { IconButton } from '@/components/ui/icon-button';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useIsOnline } from '@/hooks/common/use-is-online';
import { useOpenUrl } from '@/hooks/common/use-open-url';
import { useShare } from '@/hooks/common/use-share';
import { useStartThread } from '@/hooks/messages/use-start-thread';
import { useRoomPostText } from '@/hooks/rooms/use-room-post-text';

/** What a user can do with someone else's post. */
export function RoomContactActions({ post }: { post: RoomPost }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const openUrl = useOpenUrl();
  const { shareText } = useShare();
  const { startThread, isStarting } = useStartThread();
  const { sharedText } = useRoomPostText(post);
  const menu = useDisclosure();
  const reportSheet = useDisclosure();
  const blockSheet = useDisclosure();
  const { id: facilityId, name, phone } = post.facility;
  return (
    <>
      <ButtonRow>
        {phone ? (
          <Button
            size="small"
            icon="phone"
            className="grow"
            label={t('common.call')}
            accessibilityLabel={t('directory.callFacility', { name })}
            onPress={() => openUrl(`tel:${phone}`)}
          />
        ) : null}
        <Button
          size="small"
          variant={phone ? 'secondary' : 'primary'}
          icon="message"
          className="grow"
          label={t('messages.message')}
          accessibilityLabel={t('messages.messagePerson', { name })}
          isBusy={isStarting}
          isDisabled={!isOnline}
          onPress={() => startThread({ sourceType: 'room', sourceId: post.id })}
        />
        <IconButton icon="more" variant="secondary" label={t('rooms.moreOptions', { name })} onPress={menu.open} />
      </ButtonRow>
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={name}
        actions={[
          {
            icon: 'facility',
            label: t('rooms.openFacility'),
            onPress: () => navigation.navigate('FacilityDetail', { facilityId }),
          },
          { icon: 'share', label: t('common.share'), onPress: () => shareText(sharedText) },
          { icon: 'flag', label: t('safety.reportTitles.room'), onPress: reportSheet.open },
          {
            icon: 'block',
            label: t('safety.blockUser', { name: post.author.displayName }),
            isDestructive: true,
            onPress: blockSheet.open,
          },
        ]}
      />
      <ReportSheet isOpen={reportSheet.isOpen} onClose={reportSheet.close} targetType="room" targetId={post.id} />
      <BlockUserSheet isOpen={blockSheet.isOpen} onClose={blockSheet.close} user={post.author} />
    </>
  );
}
