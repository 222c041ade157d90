import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { ConversationMenu } from '@/components/assistant/conversation-menu';
import { EligibilityGate } from '@/components/assistant/eligibility-gate';
import { ModelConsentSheet } from '@/components/assistant/model-consent-sheet';
import { QuestionComposer } from '@/components/assistant/question-composer';
import { Suggestions } from '@/components/assistant/suggestions';
import { TurnList } from '@/components/assistant/turn-list';
import { ChatSkeleton } from '@/components/chat/chat-skeleton';
import { Banner } from '@/components/ui/banner';
import { getVisibleData, QueryFallback, RefreshFailureBanner } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useConversation } from '@/hooks/assistant/use-conversations';
import { useQuestionSender } from '@/hooks/assistant/use-question-sender';
import { useDraft } from '@/hooks/common/use-draft';
import { getConversationDraftKey } from '@/lib/assistant';
import type { RouteProps, StackParamList } from '@/navigation/route-params';
import { useAppearance } from '@/providers/appearance-provider';

function AssistantChat({ conversationId }: { conversationId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<StackParamList, 'Conversation'>>();
  const { isLargeText } = useAppearance();
  const query = useConversation(conversationId);
  const conversation = getVisibleData(query);
  const [text, setText] = useDraft(getConversationDraftKey(conversationId));
  const showConversation = (id?: string) => navigation.setParams({ conversationId: id });
  const sender = useQuestionSender(conversationId, (sentConversationId, question) => {
    if (question === text.trim()) setText('');
    Keyboard.dismiss();
    showConversation(sentConversationId);
  });
  const composerProps = { conversation, sender, text, onChangeText: setText, onStartNew: () => showConversation() };
  // With large text the warning would fill the screen, so it then scrolls with the turns.
  const warning = <Banner tone="warning" icon="shield" message={t('assistant.warning')} />;
  return (
    <Screen
      isResizedByKeyboard
      title={conversation?.title ?? t(conversationId ? 'assistant.title' : 'assistant.newConversation')}
      action={conversation && <ConversationMenu conversation={conversation} onStartNew={composerProps.onStartNew} />}
      offlineDetail={t('assistant.offline')}
      footer={(conversation ?? !conversationId) && <QuestionComposer {...composerProps} />}
    >
      {!isLargeText && <View className="px-5 pb-1.5">{warning}</View>}
      {conversation ? (
        <TurnList
          conversation={conversation}
          header={isLargeText && warning}
          footer={<RefreshFailureBanner query={query} />}
          onRetry={sender.sendQuestion}
        />
      ) : (
        <ScrollContent>
          {isLargeText && warning}
          {conversationId ? (
            <QueryFallback query={query} skeleton={<ChatSkeleton />} />
          ) : (
            <Suggestions sender={sender} />
          )}
        </ScrollContent>
      )}
      <ModelConsentSheet {...sender.consentSheetProps} />
    </Screen>
  );
}

export function ConversationScreen({ route: { params } }: RouteProps<'Conversation'>) {
  return (
    <EligibilityGate>
      <AssistantChat key={params.conversationId} conversationId={params.conversationId} />
    </EligibilityGate>
  );
}
