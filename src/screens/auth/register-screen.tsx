import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { RegistrationSchema } from '@/api/generated/schemas.gen';
import { AuthPanel } from '@/components/auth/auth-panel';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { CheckboxField } from '@/components/ui/checkbox-field';
import { FieldErrorText } from '@/components/ui/field';
import { TextField } from '@/components/ui/text-field';
import { useOpenLegalPage } from '@/hooks/account/use-open-legal-page';
import { useSignIn } from '@/hooks/auth/use-sign-in';
import { useSchemaForm } from '@/hooks/common/use-schema-form';
import { translateError } from '@/locales/i18n';
import type { RouteProps } from '@/navigation/route-params';

export function RegisterScreen({ route }: RouteProps<'Register'>) {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const openLegalPage = useOpenLegalPage();
  const formSchema = z.object({
    displayName: z.string().trim().min(1).max(RegistrationSchema.properties.displayName.maxLength),
    hasAcceptedTerms: z.boolean().refine(Boolean, t('auth.termsRequired')),
  });
  const form = useSchemaForm(formSchema, { displayName: '', hasAcceptedTerms: false });

  const submitForm = form.createSubmitHandler(({ displayName }) => {
    signIn.mutate({ ...route.params, registration: { displayName, hasAcceptedTerms: true } });
  });

  return (
    <AuthPanel title={t('auth.registerTitle')} message={t('auth.registerMessage')}>
      <TextField
        control={form.control}
        name="displayName"
        label={t('auth.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <Controller
        control={form.control}
        name="hasAcceptedTerms"
        render={({ field, fieldState }) => (
          <CheckboxField
            label={t('auth.acceptTerms')}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          size="small"
          className="grow"
          label={t('auth.readTerms')}
          onPress={() => openLegalPage('terms')}
        />
        <Button
          variant="secondary"
          size="small"
          className="grow"
          label={t('auth.readPrivacy')}
          onPress={() => openLegalPage('privacy')}
        />
      </ButtonRow>
      {signIn.error && <FieldErrorText message={translateError(signIn.error)} />}
      <Button label={t('auth.createAccount')} isBusy={signIn.isPending} onPress={submitForm} />
    </AuthPanel>
  );
}
