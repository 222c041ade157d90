import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useQueuedEditCount } from '@/hooks/common/use-edit-queue';
import { useIsOnline } from '@/hooks/common/use-is-online';
import { useSession } from '@/providers/session-provider';

import { Banner } from './banner';

const BANNER_PROPS = { tone: 'warning', icon: 'offline', maxScale: 1.3 } as const;

function AccountOfflineBanner({ message }: { message: string }) {
  const { t } = useTranslation();
  const count = useQueuedEditCount();
  return (
    <Banner {...BANNER_PROPS} message={count > 0 ? `${message} ${t('common.changesWaiting', { count })}` : message} />
  );
}

/** Shows while offline. `detail` says what that means on this screen. */
export function OfflineBanner({ detail }: { detail?: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { account } = useSession();
  if (isOnline) return null;
  const message = detail ? `${t('common.offline')} ${detail}` : t('common.offline');
  return (
    <View className="px-5 pb-2">
      {account ? <AccountOfflineBanner message={message} /> : <Banner {...BANNER_PROPS} message={message} />}
    </View>
  );
}
