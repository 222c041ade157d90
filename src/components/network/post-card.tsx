import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { NetworkPost } from '@/api/generated/types.gen';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useDateFormat } from '@/hooks/common/use-date-format';
import { useIsOnline } from '@/hooks/common/use-is-online';
import { useStartThread } from '@/hooks/messages/use-start-thread';
import { useAppearance } from '@/providers/appearance-provider';

import { ExpandableText } from './expandable-text';

export function PostCard({ post, onOpenMenu }: { post: NetworkPost; onOpenMenu: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText } = useAppearance();
  const { formatAge } = useDateFormat();
  const isOnline = useIsOnline();
  const { startThread, isStarting } = useStartThread();
  const { id, author, facility, isOwn } = post;
  const name = author.displayName;
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        {!isLargeText && <Avatar name={name} size={44} isOwn={isOwn} />}
        <View className="flex-1">
          <Text variant="label" weight="bold">
            {name}
          </Text>
          <Text variant="caption" color="muted">{`${facility.name} · ${facility.city}`}</Text>
        </View>
        <View className="-me-2 self-start">
          <IconButton icon="more" variant="plain" label={t('network.postOptions', { name })} onPress={onOpenMenu} />
        </View>
      </View>
      <ExpandableText text={post.text} />
      <Text variant="micro" weight="regular" color="muted">
        {`${t('common.licenseNotice', { licenseNumber: facility.licenseNumber })} · ${formatAge(post.createdAt)}`}
      </Text>
      <ButtonRow>
        {!isOwn && (
          <Button
            variant="secondary"
            size="small"
            icon="message"
            label={t('messages.message')}
            accessibilityLabel={t('messages.messagePerson', { name })}
            isBusy={isStarting}
            isDisabled={!isOnline}
            className="grow"
            onPress={() => startThread({ sourceType: 'post', sourceId: id })}
          />
        )}
        <Button
          variant="secondary"
          size="small"
          icon="facility"
          label={t('network.viewFacility')}
          accessibilityLabel={`${t('network.viewFacility')}: ${facility.name}`}
          className="grow"
          onPress={() => navigation.navigate('FacilityDetail', { facilityId: facility.id })}
        />
      </ButtonRow>
    </Card>
  );
}
