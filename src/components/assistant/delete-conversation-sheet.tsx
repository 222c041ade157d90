import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useDeleteConversation } from '@/hooks/assistant/use-conversations';
import { showToast } from '@/stores/toast';

interface DeleteConversationSheetProps {
  conversation: { id: string; title: string };
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteConversationSheet({ conversation, onClose, onDeleted }: DeleteConversationSheetProps) {
  const { t } = useTranslation();
  const deleteConversation = useDeleteConversation();

  function finishDeletion() {
    showToast(t('assistant.deleted'));
    onClose();
    onDeleted?.();
  }

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t('assistant.deleteTitle')}
      message={t('assistant.deleteMessage', { title: conversation.title })}
      confirmLabel={t('common.delete')}
      isBusy={deleteConversation.isPending}
      onConfirm={() =>
        deleteConversation.mutate({ path: { conversationId: conversation.id } }, { onSuccess: finishDeletion })
      }
    />
  );
}
