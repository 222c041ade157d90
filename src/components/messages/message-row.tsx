import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Message } from '@/api/generated/types.gen';
import { ChatBubble } from '@/components/chat/chat-bubble';
import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { useDateFormat } from '@/hooks/common/use-date-format';
import { countDaysUntil } from '@/lib/calendar-date';
import type { ChatRow } from '@/lib/chat-rows';
import { joinClassNames } from '@/lib/class-names';

import { TopicCard } from './topic-card';

const WEEK_DAYS = 7;

function DayHeading({ timestamp }: { timestamp: string }) {
  const { formatAge, formatDate } = useDateFormat();
  const ageDays = -countDaysUntil(timestamp, new Date());
  return (
    <Text variant="micro" color="muted" role="heading" className="py-2 text-center">
      {ageDays <= 1 ? formatAge(timestamp) : formatDate(timestamp, ageDays < WEEK_DAYS ? 'weekday' : 'long')}
    </Text>
  );
}

interface MessageRowProps {
  row: ChatRow<Message>;
  counterpartName: string;
  onPress: () => void;
}

export function MessageRow({ row: { message, isDayStart, isGroupEnd }, counterpartName, onPress }: MessageRowProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { isOwn, text, topic, sentAt } = message;
  const alignment = isOwn ? 'self-end' : 'self-start';
  return (
    <View className="gap-1">
      {isDayStart && <DayHeading timestamp={sentAt} />}
      {topic && <TopicCard topic={topic} />}
      {text === null ? (
        <Badge icon="flag" label={t('messages.hidden')} className={alignment} />
      ) : (
        <ChatBubble
          isOwn={isOwn}
          accessibilityLabel={`${isOwn ? t('common.you') : counterpartName}: ${text}`}
          onPress={onPress}
        >
          {text}
        </ChatBubble>
      )}
      {isGroupEnd && (
        <Text variant="micro" weight="regular" color="muted" className={joinClassNames('px-1 pb-1', alignment)}>
          {formatDate(sentAt, 'time')}
        </Text>
      )}
    </View>
  );
}
