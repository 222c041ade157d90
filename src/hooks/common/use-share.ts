import { useTranslation } from 'react-i18next';

import type { SharedFile } from '@/device/sharing';
import { useDevice } from '@/providers/environment-context';
import { showToast } from '@/stores/toast';

/** The system share sheet and clipboard, with their failures shown to the user. */
export function useShare() {
  const { t } = useTranslation();
  const { sharing, crashReporter } = useDevice();

  function reportFailure(error: unknown) {
    crashReporter.recordError(error);
    showToast(t('common.cannotShare'), 'danger');
  }

  return {
    shareText: (text: string) => void sharing.shareText(text).catch(reportFailure),
    shareFile: (file: SharedFile) => void sharing.shareFile(file).catch(reportFailure),
    copyText: (text: string) =>
      void sharing.copyText(text).then(() => {
        showToast(t('common.copied'));
      }, reportFailure),
  };
}
