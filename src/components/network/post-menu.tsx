import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { NetworkPost } from '@/api/generated/types.gen';
import { BlockUserSheet } from '@/components/safety/block-user-sheet';
import { ReportSheet } from '@/components/safety/report-sheet';
import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useShare } from '@/hooks/common/use-share';
import { useDeleteNetworkPost } from '@/hooks/network/use-delete-network-post';
import { showToast } from '@/stores/toast';

interface PostAction {
  type: 'delete' | 'report' | 'block';
  post: NetworkPost;
}

function PostActionSheet({ action: { type, post }, onClose }: { action: PostAction; onClose: () => void }) {
  const { t } = useTranslation();
  const deletePost = useDeleteNetworkPost();

  function finishDeletion() {
    showToast(t('network.deleted'));
    onClose();
  }

  if (type === 'report') return <ReportSheet isOpen onClose={onClose} targetType="post" targetId={post.id} />;
  if (type === 'block') return <BlockUserSheet isOpen onClose={onClose} user={post.author} />;
  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t('network.deleteTitle')}
      message={t('network.deleteMessage')}
      confirmLabel={t('common.delete')}
      isBusy={deletePost.isPending}
      onConfirm={() => deletePost.mutate({ path: { postId: post.id } }, { onSuccess: finishDeletion })}
    />
  );
}

/** The menu of `post`, which is open while `post` is not null. */
export function PostMenu({ post, onClose }: { post: NetworkPost | null; onClose: () => void }) {
  const { t } = useTranslation();
  const { shareText } = useShare();
  const [action, setAction] = useState<PostAction | null>(null);

  function listActions(menuPost: NetworkPost): (SheetAction | false)[] {
    const { text, author, facility, isOwn } = menuPost;
    const licenseNotice = t('common.licenseNotice', { licenseNumber: facility.licenseNumber });
    const createHandler = (type: PostAction['type']) => () => setAction({ type, post: menuPost });
    return [
      {
        label: t('common.share'),
        icon: 'share',
        onPress: () => shareText(`${text}\n\n${facility.name}, ${facility.city}\n${licenseNotice}`),
      },
      isOwn && { label: t('network.delete'), icon: 'delete', isDestructive: true, onPress: createHandler('delete') },
      !isOwn && { label: t('safety.reportTitles.post'), icon: 'flag', onPress: createHandler('report') },
      !isOwn && {
        label: t('safety.blockUser', { name: author.displayName }),
        icon: 'block',
        isDestructive: true,
        onPress: createHandler('block'),
      },
    ];
  }

  return (
    <>
      {post && <ActionSheet isOpen onClose={onClose} title={post.facility.name} actions={listActions(post)} />}
      {action && <PostActionSheet action={action} onClose={() => setAction(null)} />}
    </>
  );
}
