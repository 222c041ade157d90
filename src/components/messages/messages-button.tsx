import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { useUnreadCount } from '@/hooks/messages/use-unread-count';

export function MessagesButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCount();
  const title = t('messages.title');
  return (
    <IconButton
      icon="message"
      label={count > 0 ? `${title}, ${t('messages.unreadCount', { count })}` : title}
      hasDot={count > 0}
      onPress={() => navigation.navigate('Messages')}
    />
  );
}
