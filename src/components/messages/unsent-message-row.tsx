import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChatBubble } from '@/components/chat/chat-bubble';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/hooks/common/use-is-online';
import type { UnsentMessage } from '@/hooks/messages/use-outbox';

interface UnsentMessageRowProps {
  message: UnsentMessage;
  onRetry: () => void;
  onDiscard: () => void;
}

export function UnsentMessageRow({ message, onRetry, onDiscard }: UnsentMessageRowProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <View className="gap-1">
      <ChatBubble isOwn>{message.text}</ChatBubble>
      <View aria-live="polite" className="flex-row flex-wrap items-center justify-end gap-2 pb-1">
        {message.isSending ? (
          <Text variant="micro" weight="regular" color="muted" className="px-1">
            {t('messages.sending')}
          </Text>
        ) : (
          <>
            <Badge tone="danger" icon="error" label={t('messages.notSent')} />
            <Button variant="surface" size="pill" label={t('common.discard')} onPress={onDiscard} />
            <Button variant="surface" size="pill" label={t('common.retry')} isDisabled={!isOnline} onPress={onRetry} />
          </>
        )}
      </View>
    </View>
  );
}
