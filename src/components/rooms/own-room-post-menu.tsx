import { useTranslation } from 'react-i18next';

import type { RoomPost } from '@/api/generated/types.gen';
import { ActionSheet } from '@/components/ui/action-sheet';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useShare } from '@/hooks/common/use-share';
import { useCloseRoomPost, useDeleteRoomPost } from '@/hooks/rooms/use-room-post-mutations';
import { useRoomPostText } from '@/hooks/rooms/use-room-post-text';
import { showToast } from '@/stores/toast';

interface OwnRoomPostMenuProps {
  post: RoomPost;
  variant: 'surface' | 'secondary';
  /** Called once the post is closed or deleted. */
  onRemoved?: () => void;
}

export function OwnRoomPostMenu({ post, variant, onRemoved }: OwnRoomPostMenuProps) {
  const { t } = useTranslation();
  const { shareText } = useShare();
  const { title, sharedText } = useRoomPostText(post);
  const closePost = useCloseRoomPost();
  const deletePost = useDeleteRoomPost();
  const menu = useDisclosure();
  const closeSheet = useDisclosure();
  const deleteSheet = useDisclosure();
  const request = { path: { postId: post.id } };
  const isOpenPost = post.status === 'open';

  function finishRemoval(message: string) {
    closeSheet.close();
    deleteSheet.close();
    showToast(message);
    onRemoved?.();
  }

  return (
    <>
      <IconButton icon="more" variant={variant} label={t('rooms.moreOptions', { name: title })} onPress={menu.open} />
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={title}
        actions={[
          isOpenPost && { icon: 'share', label: t('common.share'), onPress: () => shareText(sharedText) },
          isOpenPost && { icon: 'lock', label: t('rooms.closePost'), onPress: closeSheet.open },
          { icon: 'delete', label: t('rooms.deletePost'), isDestructive: true, onPress: deleteSheet.open },
        ]}
      />
      <ConfirmSheet
        isOpen={closeSheet.isOpen}
        onClose={closeSheet.close}
        title={t('rooms.closeTitle')}
        message={t('rooms.closeMessage')}
        confirmLabel={t('rooms.closePost')}
        isDestructive={false}
        isBusy={closePost.isPending}
        onConfirm={() => closePost.mutate(request, { onSuccess: () => finishRemoval(t('rooms.postClosed')) })}
      />
      <ConfirmSheet
        isOpen={deleteSheet.isOpen}
        onClose={deleteSheet.close}
        title={t('rooms.deleteTitle')}
        message={t('rooms.deleteMessage')}
        confirmLabel={t('rooms.deletePost')}
        isBusy={deletePost.isPending}
        onConfirm={() => deletePost.mutate(request, { onSuccess: () => finishRemoval(t('rooms.postDeleted')) })}
      />
    </>
  );
}
