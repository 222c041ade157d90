import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AssistantAnswer, Citation } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { Input } from '@/components/ui/input';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useDraft } from '@/hooks/common/use-draft';
import { useShare } from '@/hooks/common/use-share';
import { countBlanks } from '@/lib/assistant';

import { AnswerSources } from './answer-sources';

const MAX_DRAFT_LENGTH = 20_000;

interface DraftEditorProps {
  draftKey: string;
  draft: NonNullable<AssistantAnswer['draft']>;
  citations: Citation[];
}

export function DraftEditor({ draftKey, draft: { title, guidance, body }, citations }: DraftEditorProps) {
  const { t } = useTranslation();
  const { copyText, shareText } = useShare();
  const resetSheet = useDisclosure();
  const [storedText, setStoredText] = useDraft(draftKey);
  // The store deletes empty text, which would bring the original back as the user clears the input.
  const [text, setText] = useState(storedText || body);
  const blankCount = countBlanks(text);

  function changeText(newText: string) {
    setText(newText);
    setStoredText(newText === body ? '' : newText);
  }

  return (
    <Screen
      title={title}
      action={
        text !== body && <IconButton icon="refresh" label={t('assistant.draft.reset')} onPress={resetSheet.open} />
      }
      footer={
        <ButtonRow>
          <Button
            variant="surface"
            icon="copy"
            label={t('assistant.copy')}
            className="grow"
            onPress={() => copyText(text)}
          />
          <Button icon="share" label={t('common.share')} className="grow" onPress={() => shareText(text)} />
        </ButtonRow>
      }
    >
      <ScrollContent isForm>
        <Banner icon="lock" message={t('assistant.draft.instructions')} />
        <Badge
          tone={blankCount > 0 ? 'warning' : 'success'}
          icon={blankCount > 0 ? 'edit' : 'check'}
          label={blankCount > 0 ? t('assistant.draft.blanks', { count: blankCount }) : t('assistant.draft.noBlanks')}
          className="self-start"
        />
        <Input
          multiline
          scrollEnabled={false}
          label={t('assistant.draft.text')}
          value={text}
          maxLength={MAX_DRAFT_LENGTH}
          onChangeText={changeText}
          style={{ minHeight: 440 }}
        />
        <Card className="gap-3">
          <Text>{guidance}</Text>
          <AnswerSources citations={citations} quoteCount={1} />
        </Card>
      </ScrollContent>
      <ConfirmSheet
        isOpen={resetSheet.isOpen}
        onClose={resetSheet.close}
        title={t('common.discardTitle')}
        message={t('assistant.draft.resetMessage')}
        confirmLabel={t('common.discard')}
        onConfirm={() => {
          changeText(body);
          resetSheet.close();
        }}
      />
    </Screen>
  );
}
