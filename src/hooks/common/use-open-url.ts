import { useTranslation } from 'react-i18next';

import { useDevice } from '@/providers/environment-context';
import { showToast } from '@/stores/toast';

/** Returns a function that opens an https, tel or mailto link, and tells the user when it cannot. */
export function useOpenUrl() {
  const { t } = useTranslation();
  const { linking } = useDevice();
  return (url: string) => {
    void linking.openUrl(url).then((isOpened) => {
      if (!isOpened) showToast(t('common.cannotOpenLink'), 'danger');
    });
  };
}
