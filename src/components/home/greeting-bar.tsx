import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MessagesButton } from '@/components/messages/messages-button';
import { Avatar } from '@/components/ui/avatar';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useProfile } from '@/hooks/account/use-profile';
import { useDateFormat } from '@/hooks/common/use-date-format';
import { getFirstName } from '@/lib/person-name';
import { useAppearance } from '@/providers/appearance-provider';

import { AttentionButton } from './attention-button';

export function GreetingBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useDateFormat();
  const { isLargeText } = useAppearance();
  const { displayName } = useProfile();
  return (
    <View className="flex-row items-center gap-2.5">
      <Touchable aria-label={t('account.settings')} onPress={() => navigation.navigate('Settings')}>
        <Avatar name={displayName} size={44} isOwn />
      </Touchable>
      <View className="flex-1">
        {!isLargeText && (
          <Text variant="caption" color="muted" maxScale={1.2}>
            {formatDate(new Date(), 'weekday')}
          </Text>
        )}
        <Text variant="heading" role="heading" maxScale={1.2}>
          {t('home.greeting', { name: getFirstName(displayName) })}
        </Text>
      </View>
      <MessagesButton />
      <AttentionButton />
    </View>
  );
}
