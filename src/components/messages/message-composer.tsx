import { useTranslation } from 'react-i18next';

import { SendMessageRequestSchema } from '@/api/generated/schemas.gen';
import { ChatComposer } from '@/components/chat/chat-composer';
import { SensitiveDataSheet } from '@/components/safety/sensitive-data-sheet';
import { useIsOnline } from '@/hooks/common/use-is-online';
import { useThreadDraft } from '@/hooks/messages/use-thread-draft';
import { useSensitiveDataCheck } from '@/hooks/safety/use-sensitive-data-check';

export function MessageComposer({ threadId, onSend }: { threadId: string; onSend: (text: string) => void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [draft, setDraft] = useThreadDraft(threadId);
  const check = useSensitiveDataCheck();

  function sendDraft(text: string) {
    check.checkText(text, () => {
      onSend(text);
      setDraft('');
    });
  }

  return (
    <>
      <ChatComposer
        label={t('messages.write')}
        text={draft}
        onChangeText={setDraft}
        maxLength={SendMessageRequestSchema.properties.text.maxLength}
        isSendDisabled={!isOnline}
        onSend={sendDraft}
      />
      <SensitiveDataSheet check={check} />
    </>
  );
}
