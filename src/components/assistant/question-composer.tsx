import { useTranslation } from 'react-i18next';

import { AskQuestionRequestSchema } from '@/api/generated/schemas.gen';
import type { Conversation } from '@/api/generated/types.gen';
import { ChatComposer } from '@/components/chat/chat-composer';
import { SensitiveDataSheet } from '@/components/safety/sensitive-data-sheet';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAssistantSetup } from '@/hooks/assistant/use-assistant-setup';
import type { QuestionSender } from '@/hooks/assistant/use-question-sender';
import { useIsOnline } from '@/hooks/common/use-is-online';
import { useSensitiveDataCheck } from '@/hooks/safety/use-sensitive-data-check';
import { hasPendingTurn } from '@/lib/assistant';

const MAX_CAPTION_SCALE = 1.3;

interface QuestionComposerProps {
  /** Undefined before the first question. */
  conversation: Conversation | undefined;
  sender: QuestionSender;
  text: string;
  onChangeText: (text: string) => void;
  onStartNew: () => void;
}

export function QuestionComposer({ conversation, sender, text, onChangeText, onStartNew }: QuestionComposerProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const maxTurnCount = useAssistantSetup().data?.maxTurnCount;
  const check = useSensitiveDataCheck();
  const turnCount = conversation?.turnCount ?? 0;
  const isFull = maxTurnCount !== undefined && turnCount >= maxTurnCount;
  const counter = conversation && maxTurnCount && t('assistant.turnCount', { turnCount, maxTurnCount });
  return (
    <>
      <Text variant="caption" color="muted" maxScale={MAX_CAPTION_SCALE} className="text-center">
        {[counter, t(isFull ? 'assistant.full' : 'assistant.disclaimer')].filter(Boolean).join(' · ')}
      </Text>
      {isFull ? (
        <Button icon="add" label={t('assistant.newConversation')} onPress={onStartNew} />
      ) : (
        <ChatComposer
          label={t(conversation ? 'assistant.askFollowUp' : 'assistant.askFirst')}
          text={text}
          onChangeText={onChangeText}
          maxLength={AskQuestionRequestSchema.properties.question.maxLength}
          isSendDisabled={!isOnline || sender.isSending || hasPendingTurn(conversation)}
          onSend={(question) => check.checkText(question, () => sender.sendQuestion(question))}
        />
      )}
      <SensitiveDataSheet check={check} />
    </>
  );
}
