import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ProfileUpdateSchema } from '@/api/generated/schemas.gen';
import { ProfileSummary } from '@/components/account/profile-summary';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { TextField } from '@/components/ui/text-field';
import { UnsavedChangesGuard } from '@/components/ui/unsaved-changes-guard';
import { useProfile } from '@/hooks/account/use-profile';
import { useUpdateProfile } from '@/hooks/account/use-update-profile';
import { useSchemaForm } from '@/hooks/common/use-schema-form';
import { showToast } from '@/stores/toast';

const formSchema = z.object({
  displayName: z.string().trim().min(1).max(ProfileUpdateSchema.properties.displayName.maxLength),
});

export function ProfileScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const form = useSchemaForm(formSchema, { displayName: profile.displayName });

  const submitForm = form.createSubmitHandler((body) => {
    updateProfile.mutate({ body }, { onSuccess: () => showToast(t('common.saved')), onError: form.showFieldErrors });
  });

  return (
    <Screen
      title={t('settings.profile')}
      footer={<Button label={t('common.save')} isBusy={updateProfile.isPending} onPress={submitForm} />}
    >
      <ScrollContent isForm>
        <ProfileSummary profile={profile} />
        <TextField
          control={form.control}
          name="displayName"
          label={t('auth.name')}
          hint={t('settings.profileHint')}
          autoComplete="name"
          autoCapitalize="words"
        />
      </ScrollContent>
      <UnsavedChangesGuard isDirty={form.formState.isDirty} isSaved={updateProfile.isSuccess} />
    </Screen>
  );
}
