import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RoomPost } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { useDateFormat } from '@/hooks/common/use-date-format';
import { useRoomPostText } from '@/hooks/rooms/use-room-post-text';

function StatusBadge({ post }: { post: RoomPost }) {
  const { t } = useTranslation();
  const { isAvailableNow, availability } = useRoomPostText(post);
  if (post.isHidden) return <Badge tone="danger" label={t('rooms.hidden')} />;
  if (post.status === 'closed') return <Badge icon="lock" label={t('rooms.closed')} />;
  return <Badge tone={isAvailableNow ? 'success' : 'info'} label={availability} />;
}

export function RoomPostSummary({ post }: { post: RoomPost }) {
  const { t } = useTranslation();
  const { formatAge } = useDateFormat();
  const { title, rate, location, licenseNotice } = useRoomPostText(post);
  const color = post.status === 'open' ? 'text' : 'muted';
  return (
    <View className="gap-2">
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1 pb-0.5">
          <View className="shrink flex-row flex-wrap items-baseline gap-x-1.5">
            <Text variant="subtitle" weight="extrabold" color={color}>
              {rate}
            </Text>
            {post.monthlyRate > 0 && (
              <Text variant="caption" color="muted">
                {t('rooms.perMonth')}
              </Text>
            )}
          </View>
          <StatusBadge post={post} />
        </View>
        <Text variant="label" role="heading" color={color}>
          {title}
        </Text>
        <Text variant="detail" color="muted">
          {location}
        </Text>
      </View>
      {post.notes ? <Text color={color}>{post.notes}</Text> : null}
      <Text variant="micro" weight="regular" color="muted">
        {`${licenseNotice} · ${formatAge(post.updatedAt)}`}
      </Text>
    </View>
  );
}
