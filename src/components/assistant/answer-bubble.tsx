import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AssistantAnswer } from '@/api/generated/types.gen';
import { ChatBubble } from '@/components/chat/chat-bubble';
import { IconButton } from '@/components/ui/icon-button';
import { useDraft } from '@/hooks/common/use-draft';
import { useShare } from '@/hooks/common/use-share';
import { formatAnswer, getEditedDraftKey } from '@/lib/assistant';

import { CitedAnswer } from './cited-answer';
import { DraftAnswer } from './draft-answer';
import { NoSourceAnswer } from './no-source-answer';

interface AnswerBubbleProps {
  conversationId: string;
  turnId: string;
  answer: AssistantAnswer;
  onReport: () => void;
}

export function AnswerBubble({ conversationId, turnId, answer, onReport }: AnswerBubbleProps) {
  const { t } = useTranslation();
  const { copyText, shareText } = useShare();
  const [editedDraft] = useDraft(getEditedDraftKey(conversationId, turnId));
  const { draft, citations } = answer;
  const hasSource = citations.length > 0;
  const text = draft ? editedDraft || draft.body : `${formatAnswer(answer)}\n\n${t('assistant.disclaimer')}`;
  return (
    <ChatBubble isOwn={false}>
      {draft && (
        <DraftAnswer conversationId={conversationId} turnId={turnId} draft={draft} text={text} citations={citations} />
      )}
      {!draft && (hasSource ? <CitedAnswer answer={answer} /> : <NoSourceAnswer />)}
      <View className="-mb-2.5 -ms-2.5 -mt-1.5 flex-row">
        {hasSource && (
          <>
            <IconButton icon="copy" variant="plain" label={t('assistant.copy')} onPress={() => copyText(text)} />
            <IconButton icon="share" variant="plain" label={t('common.share')} onPress={() => shareText(text)} />
          </>
        )}
        <IconButton icon="flag" variant="plain" label={t('safety.reportTitles.assistant_answer')} onPress={onReport} />
      </View>
    </ChatBubble>
  );
}
