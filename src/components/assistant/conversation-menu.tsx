import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '@/api/generated/types.gen';
import { ActionSheet } from '@/components/ui/action-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useDisclosure } from '@/hooks/common/use-disclosure';

import { DeleteConversationSheet } from './delete-conversation-sheet';

export function ConversationMenu({ conversation, onStartNew }: { conversation: Conversation; onStartNew: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const menu = useDisclosure();
  const deleteSheet = useDisclosure();
  return (
    <>
      <IconButton icon="more" label={t('common.moreOptions')} onPress={menu.open} />
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={t('assistant.conversation')}
        actions={[
          { label: t('assistant.newConversation'), icon: 'add', onPress: onStartNew },
          { label: t('assistant.delete'), icon: 'delete', isDestructive: true, onPress: deleteSheet.open },
        ]}
      />
      {deleteSheet.isOpen && (
        <DeleteConversationSheet
          conversation={conversation}
          onClose={deleteSheet.close}
          onDeleted={() => navigation.goBack()}
        />
      )}
    </>
  );
}
