import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FocusArea, Mode } from '@/api/generated/types.gen';
import { FocusChoices, ModeChoices } from '@/components/account/mode-choices';
import { Logo } from '@/components/artwork/logo';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { ScreenFrame } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { useUpdateProfile } from '@/hooks/account/use-update-profile';

export function OnboardingScreen() {
  const { t } = useTranslation();
  const updateProfile = useUpdateProfile();
  const [step, setStep] = useState<'mode' | 'focus'>('mode');
  const [mode, setMode] = useState<Mode>('owner');
  const [focus, setFocus] = useState<FocusArea[]>([]);
  const isFirstStep = step === 'mode';
  const stepNumber = isFirstStep ? 1 : 2;

  return (
    <ScreenFrame
      header={
        <View className="flex-row items-center gap-4">
          {isFirstStep ? (
            <Logo size={44} />
          ) : (
            <IconButton icon="arrowBack" label={t('common.back')} onPress={() => setStep('mode')} />
          )}
          <View className="flex-1">
            <ProgressBar fraction={stepNumber / 2} label={t('account.step', { number: stepNumber })} />
          </View>
        </View>
      }
      footer={
        isFirstStep ? (
          <Button label={t('common.continue')} onPress={() => setStep('focus')} />
        ) : (
          <Button
            label={t('account.getStarted')}
            isBusy={updateProfile.isPending}
            onPress={() => updateProfile.mutate({ body: { mode, focus } })}
          />
        )
      }
    >
      <ScrollContent key={step} isForm>
        <View className="gap-1.5 pt-3">
          <Text variant="title" role="heading">
            {t(`account.${step}Title`)}
          </Text>
          <Text color="muted">{t(`account.${step}Message`)}</Text>
        </View>
        {isFirstStep ? (
          <ModeChoices value={mode} onChange={setMode} />
        ) : (
          <FocusChoices value={focus} onChange={setFocus} />
        )}
      </ScrollContent>
    </ScreenFrame>
  );
}
