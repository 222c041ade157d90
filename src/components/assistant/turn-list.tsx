import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Conversation, ConversationTurn } from '@/api/generated/types.gen';
import { ChatBubble } from '@/components/chat/chat-bubble';
import { ChatList } from '@/components/chat/chat-list';
import { ReportSheet } from '@/components/safety/report-sheet';
import { Banner } from '@/components/ui/banner';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';

import { AnswerBubble } from './answer-bubble';

function TurnStatus({ status, onRetry }: Pick<ConversationTurn, 'status'> & { onRetry: () => void }) {
  const { t } = useTranslation();
  if (status === 'hidden') return <Banner tone="neutral" icon="flag" message={t('assistant.hidden')} />;
  if (status === 'failed') {
    const action = { label: t('common.retry'), onPress: onRetry };
    return <Banner tone="danger" icon="error" message={t('assistant.failed')} action={action} />;
  }
  return (
    <ChatBubble isOwn={false}>
      <View aria-live="polite" className="flex-row items-center gap-3">
        <Spinner />
        <Text color="muted" className="flex-1">
          {t('assistant.thinking')}
        </Text>
      </View>
    </ChatBubble>
  );
}

interface TurnListProps {
  conversation: Conversation;
  header: ReactNode;
  footer: ReactNode;
  onRetry: (question: string) => void;
}

export function TurnList({ conversation: { id: conversationId, turns }, header, footer, onRetry }: TurnListProps) {
  const [reportedId, setReportedId] = useState<string | null>(null);
  const lastTurn = turns.at(-1);
  return (
    <>
      <ChatList
        isLastItemShownFromStart
        items={turns}
        getKey={({ id }) => id}
        header={header}
        footer={footer}
        scrollToEndKey={`${lastTurn?.id}/${lastTurn?.status}`}
        renderItem={({ id, question, status, answer }) => (
          <View className="gap-2.5 py-1">
            <ChatBubble isOwn>{question}</ChatBubble>
            {answer ? (
              <AnswerBubble
                conversationId={conversationId}
                turnId={id}
                answer={answer}
                onReport={() => setReportedId(id)}
              />
            ) : (
              <TurnStatus status={status} onRetry={() => onRetry(question)} />
            )}
          </View>
        )}
      />
      {reportedId && (
        <ReportSheet isOpen onClose={() => setReportedId(null)} targetType="assistant_answer" targetId={reportedId} />
      )}
    </>
  );
}
