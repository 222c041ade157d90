import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AssistantAnswer, Citation } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';

import { AnswerSources } from './answer-sources';

interface DraftAnswerProps {
  conversationId: string;
  turnId: string;
  draft: NonNullable<AssistantAnswer['draft']>;
  /** The draft with the user's edits. */
  text: string;
  citations: Citation[];
}

export function DraftAnswer({ conversationId, turnId, draft, text, citations }: DraftAnswerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Badge
        tone="info"
        icon="document"
        label={t(draft.isModelWritten ? 'assistant.draft.fromModel' : 'assistant.draft.fromTemplate')}
        className="self-start"
      />
      <Text variant="heading">{draft.title}</Text>
      <Text>{draft.guidance}</Text>
      <View className="rounded-control bg-background p-3.5">
        <Text variant="detail" color="muted" numberOfLines={4}>
          {text.replace(/\n+/g, '\n')}
        </Text>
      </View>
      <Button
        icon="edit"
        label={t('assistant.draft.edit')}
        onPress={() => navigation.navigate('DraftEditor', { conversationId, turnId })}
      />
      <AnswerSources citations={citations} quoteCount={0} />
    </>
  );
}
