import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Thread } from '@/api/generated/types.gen';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useAccountStore } from '@/hooks/common/use-account-store';
import { useTimeLabel } from '@/hooks/common/use-time-label';
import { useThreadDraft } from '@/hooks/messages/use-thread-draft';
import { formatCappedCount } from '@/lib/format-number';
import { useAppearance } from '@/providers/appearance-provider';
import { OUTBOX } from '@/stores/outbox';

function UnreadBadge({ count }: { count: number }) {
  const { t } = useTranslation();
  return (
    <View
      role="img"
      aria-label={t('messages.unreadCount', { count })}
      className="min-h-6 min-w-6 items-center justify-center rounded-full bg-accent px-1.5"
    >
      <Text variant="micro" weight="bold" color="on-accent">
        {formatCappedCount(count)}
      </Text>
    </View>
  );
}

/** Shows what the user has left unsent, and otherwise the last message. */
function ThreadPreview({ thread: { id, lastMessage, unreadCount } }: { thread: Thread }) {
  const { t } = useTranslation();
  const [draft] = useThreadDraft(id);
  const [outbox] = useAccountStore(OUTBOX);
  const unsentMessage = outbox.messages.find(({ threadId }) => threadId === id);
  const textProps = { variant: 'detail', numberOfLines: 2, className: 'flex-1' } as const;

  if (unsentMessage)
    return <Text {...textProps} color="danger">{`${t('messages.notSent')}: ${unsentMessage.text}`}</Text>;
  const text = lastMessage?.text ?? t('messages.hidden');
  if (unreadCount > 0)
    return (
      <Text {...textProps} weight="semibold">
        {text}
      </Text>
    );
  if (draft.trim()) return <Text {...textProps} color="brand">{`${t('messages.draft')}: ${draft.trim()}`}</Text>;
  return (
    <Text {...textProps} color="muted">
      {lastMessage?.isOwn ? `${t('common.you')}: ${text}` : text}
    </Text>
  );
}

export function ThreadCard({ thread }: { thread: Thread }) {
  const navigation = useNavigation();
  const formatTimeLabel = useTimeLabel();
  const { isLargeText } = useAppearance();
  const { id, counterpart, topic, lastMessage, unreadCount } = thread;
  return (
    <Card className="flex-row gap-3" onPress={() => navigation.navigate('Chat', { threadId: id })}>
      {!isLargeText && <Avatar name={counterpart.displayName} size={48} />}
      <View className="flex-1">
        <View className={isLargeText ? undefined : 'flex-row items-center gap-2'}>
          <Text variant="label" weight="bold" numberOfLines={2} className="shrink grow">
            {counterpart.displayName}
          </Text>
          {lastMessage && (
            <Text variant="caption" color={unreadCount > 0 ? 'brand' : 'muted'} className="shrink-0">
              {formatTimeLabel(lastMessage.sentAt)}
            </Text>
          )}
        </View>
        {topic && (
          <Text variant="caption" color="muted" numberOfLines={2}>
            {topic.facilityName}
          </Text>
        )}
        <View className="mt-1.5 flex-row items-center gap-3">
          <ThreadPreview thread={thread} />
          {unreadCount > 0 && <UnreadBadge count={unreadCount} />}
        </View>
      </View>
    </Card>
  );
}
