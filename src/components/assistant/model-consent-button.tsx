import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { useAssistantSetup } from '@/hooks/assistant/use-assistant-setup';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { showToast } from '@/stores/toast';

import { ModelConsentSheet } from './model-consent-sheet';

/** Lets the user change an earlier decision about the model. */
export function ModelConsentButton() {
  const { t } = useTranslation();
  const modelConsent = useAssistantSetup().data?.modelConsent;
  const sheet = useDisclosure();
  if (modelConsent !== 'granted' && modelConsent !== 'declined') return null;
  return (
    <>
      <IconButton icon="settings" label={t('assistant.consent.change')} onPress={sheet.open} />
      <ModelConsentSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onDecided={() => showToast(t('common.saved'))}
        currentDecision={modelConsent}
      />
    </>
  );
}
