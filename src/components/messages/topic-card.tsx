import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ThreadTopic } from '@/api/generated/types.gen';
import { RowGroup } from '@/components/ui/card';
import { IconSquare } from '@/components/ui/icon-square';
import { Row } from '@/components/ui/row';
import { formatDollars } from '@/lib/format-number';

const TOPIC_ICONS = { room: 'bed', post: 'network', facility: 'facility' } as const;

/** Names the room, post or facility that the messages under it are about. */
export function TopicCard({ topic: { sourceType, facilityId, facilityName, room } }: { topic: ThreadTopic }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const subject = room
    ? t(`messages.roomTopics.${room.roomType}`)
    : t(`messages.topics.${sourceType === 'post' ? 'post' : 'facility'}`);
  const rate = room?.monthlyRate ? ` · ${t('messages.monthlyRate', { rate: formatDollars(room.monthlyRate) })}` : '';
  return (
    <View className="py-1.5">
      <RowGroup>
        <Row
          title={facilityName}
          subtitle={subject + rate}
          leading={<IconSquare icon={TOPIC_ICONS[sourceType]} />}
          onPress={() => navigation.navigate('FacilityDetail', { facilityId })}
        />
      </RowGroup>
    </View>
  );
}
