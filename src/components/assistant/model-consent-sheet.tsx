import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useSaveModelConsent } from '@/hooks/assistant/use-assistant-setup';

interface ModelConsentSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Called once the server has stored either decision. */
  onDecided: () => void;
  currentDecision?: 'granted' | 'declined';
}

export function ModelConsentSheet({ isOpen, onClose, onDecided, currentDecision }: ModelConsentSheetProps) {
  const { t } = useTranslation();
  const saveConsent = useSaveModelConsent();

  function finishDecision() {
    onClose();
    onDecided();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('assistant.consent.title')}>
      <Text color="muted">{t('assistant.consent.message')}</Text>
      <Text color="muted">{t('assistant.consent.alternative')}</Text>
      {currentDecision && <Banner tone="neutral" message={t(`assistant.consent.${currentDecision}`)} />}
      <View className="mt-2 gap-2.5">
        {[true, false].map((isGranted) => (
          <Button
            key={String(isGranted)}
            label={t(isGranted ? 'assistant.consent.grant' : 'assistant.consent.decline')}
            variant={isGranted ? 'primary' : 'secondary'}
            isBusy={saveConsent.isPending && saveConsent.variables.body.isGranted === isGranted}
            onPress={() => {
              if (!saveConsent.isPending) saveConsent.mutate({ body: { isGranted } }, { onSuccess: finishDecision });
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
