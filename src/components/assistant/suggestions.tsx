import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/card';
import { IconSquare } from '@/components/ui/icon-square';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { useAssistantSetup } from '@/hooks/assistant/use-assistant-setup';
import type { QuestionSender } from '@/hooks/assistant/use-question-sender';

const SUGGESTED_QUESTIONS = ['fuel', 'notice', 'incident'] as const;

/** Example questions and the drafting templates. A tap asks at once. */
export function Suggestions({ sender: { sendQuestion, isSending } }: { sender: QuestionSender }) {
  const { t } = useTranslation();
  const templates = useAssistantSetup().data?.templates ?? [];
  return (
    <View aria-busy={isSending} className={isSending ? 'gap-3 opacity-60' : 'gap-3'}>
      <Section title={t('assistant.suggestedQuestions')}>
        <RowGroup>
          {SUGGESTED_QUESTIONS.map((name) => t(`assistant.questions.${name}`)).map((question) => (
            <Row
              key={question}
              title={question}
              leading={<IconSquare icon="help" />}
              onPress={() => sendQuestion(question)}
            />
          ))}
        </RowGroup>
      </Section>
      {templates.length > 0 && (
        <Section title={t('assistant.templates')}>
          <RowGroup>
            {templates.map(({ id, title }) => (
              <Row
                key={id}
                title={title}
                leading={<IconSquare icon="document" tone="info" />}
                onPress={() => sendQuestion(t('assistant.draftRequest', { title }))}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </View>
  );
}
