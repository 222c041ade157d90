import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AuthPanel } from '@/components/auth/auth-panel';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Input } from '@/components/ui/input';
import { useCheckSignInCode } from '@/hooks/auth/use-check-sign-in-code';
import { useRequestSignInCode } from '@/hooks/auth/use-request-sign-in-code';
import { useSignIn } from '@/hooks/auth/use-sign-in';
import { translateError } from '@/locales/i18n';
import type { RouteProps } from '@/navigation/route-params';
import { showToast } from '@/stores/toast';

const CODE_LENGTH = 6;

export function EnterCodeScreen({ route }: RouteProps<'EnterCode'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email } = route.params;
  const [typedCode, setTypedCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const checkCode = useCheckSignInCode();
  const signIn = useSignIn();
  const requestCode = useRequestSignInCode();

  function showError(error: unknown) {
    setErrorMessage(translateError(error));
  }

  function submitCode(code: string) {
    if (code.length < CODE_LENGTH) {
      setErrorMessage(t('auth.codeFormat'));
      return;
    }
    checkCode.mutate(
      { body: { email, code } },
      {
        onSuccess: ({ isRegistrationRequired }) => {
          if (isRegistrationRequired) navigation.navigate('Register', { email, code });
          else signIn.mutate({ email, code }, { onError: showError });
        },
        onError: showError,
      },
    );
  }

  function changeCode(text: string) {
    const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    setTypedCode(code);
    setErrorMessage(undefined);
    if (code.length === CODE_LENGTH && code !== typedCode) submitCode(code);
  }

  function resendCode() {
    changeCode('');
    requestCode.mutate(email, { onSuccess: () => showToast(t('auth.codeResent')) });
  }

  return (
    <AuthPanel title={t('auth.codeTitle')} message={t('auth.codeMessage', { email })}>
      <Field label={t('auth.code')} error={errorMessage}>
        <Input
          label={t('auth.code')}
          value={typedCode}
          onChangeText={changeCode}
          isInvalid={Boolean(errorMessage)}
          textVariant="title"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          style={{ letterSpacing: 10, textAlign: 'center' }}
        />
      </Field>
      <View className="gap-1">
        <Button
          label={t('common.continue')}
          isBusy={checkCode.isPending || signIn.isPending}
          onPress={() => submitCode(typedCode)}
        />
        <Button variant="link" label={t('auth.resendCode')} isBusy={requestCode.isPending} onPress={resendCode} />
      </View>
    </AuthPanel>
  );
}
