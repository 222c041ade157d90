import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { CodeRequestSchema } from '@/api/generated/schemas.gen';
import { AuthPanel } from '@/components/auth/auth-panel';
import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { useRequestSignInCode } from '@/hooks/auth/use-request-sign-in-code';
import { useSchemaForm } from '@/hooks/common/use-schema-form';
import type { RouteProps } from '@/navigation/route-params';

const formSchema = z.object({
  email: z.string().trim().max(CodeRequestSchema.properties.email.maxLength).check(z.email()),
});

export function SignInScreen({ route }: RouteProps<'SignIn'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isNewAccount } = route.params;
  const form = useSchemaForm(formSchema, { email: '' });
  const requestCode = useRequestSignInCode();

  const submitForm = form.createSubmitHandler(({ email }) => {
    requestCode.mutate(email, {
      onSuccess: () => navigation.navigate('EnterCode', { email }),
      onError: form.showFieldErrors,
    });
  });

  return (
    <AuthPanel title={t(isNewAccount ? 'auth.createTitle' : 'auth.signInTitle')} message={t('auth.emailMessage')}>
      <TextField
        control={form.control}
        name="email"
        label={t('auth.email')}
        hint={isNewAccount ? t('auth.emailHint') : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <Button label={t('auth.sendCode')} isBusy={requestCode.isPending} onPress={submitForm} />
    </AuthPanel>
  );
}
