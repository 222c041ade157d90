import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConversationSummary } from '@/api/generated/types.gen';
import { AssistantHero } from '@/components/assistant/assistant-hero';
import { ConversationRow } from '@/components/assistant/conversation-row';
import { DeleteConversationSheet } from '@/components/assistant/delete-conversation-sheet';
import { EligibilityGate } from '@/components/assistant/eligibility-gate';
import { ModelConsentButton } from '@/components/assistant/model-consent-button';
import { ModelConsentSheet } from '@/components/assistant/model-consent-sheet';
import { Suggestions } from '@/components/assistant/suggestions';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { useConversations } from '@/hooks/assistant/use-conversations';
import { useQuestionSender } from '@/hooks/assistant/use-question-sender';

function ConversationList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const conversations = useConversations();
  const sender = useQuestionSender(undefined, (conversationId) =>
    navigation.navigate('Conversation', { conversationId }),
  );
  const [conversationToDelete, setConversationToDelete] = useState<ConversationSummary | null>(null);
  return (
    <Screen title={t('assistant.title')} action={<ModelConsentButton />} offlineDetail={t('assistant.offline')}>
      <QueryList
        query={conversations}
        getKey={({ id }) => id}
        estimatedItemSize={88}
        header={
          <>
            <AssistantHero />
            {Boolean(conversations.data?.items.length) && <Section title={t('assistant.conversations')} />}
          </>
        }
        renderItem={(item) => <ConversationRow conversation={item} onDelete={() => setConversationToDelete(item)} />}
        emptyState={<Suggestions sender={sender} />}
      />
      <ModelConsentSheet {...sender.consentSheetProps} />
      {conversationToDelete && (
        <DeleteConversationSheet conversation={conversationToDelete} onClose={() => setConversationToDelete(null)} />
      )}
    </Screen>
  );
}

export function ConversationsScreen() {
  return (
    <EligibilityGate>
      <ConversationList />
    </EligibilityGate>
  );
}
