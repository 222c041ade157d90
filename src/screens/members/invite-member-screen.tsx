import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { InvitableRoleSchema, InviteRequestSchema, LanguageSchema } from '@/api/generated/schemas.gen';
import { Button } from '@/components/ui/button';
import { ChoiceRow } from '@/components/ui/choice-row';
import { Field } from '@/components/ui/field';
import { IconSquare } from '@/components/ui/icon-square';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SelectField } from '@/components/ui/select-field';
import { TextField } from '@/components/ui/text-field';
import { UnsavedChangesGuard } from '@/components/ui/unsaved-changes-guard';
import { useRequestId } from '@/hooks/common/use-request-id';
import { useSchemaForm } from '@/hooks/common/use-schema-form';
import { useFacilityName } from '@/hooks/members/use-facility-name';
import { useInviteMember } from '@/hooks/members/use-invite-mutations';
import { useMembers } from '@/hooks/members/use-members';
import type { RouteProps } from '@/navigation/route-params';
import { useLanguage } from '@/providers/language-provider';
import { showToast } from '@/stores/toast';

const formSchema = z.object({
  email: z.string().trim().toLowerCase().max(InviteRequestSchema.properties.email.maxLength).check(z.email()),
  role: z.enum(InvitableRoleSchema.enum),
  language: z.enum(LanguageSchema.enum),
});

const ROLE_ICONS = { staff: 'training', manager: 'checklist' } as const;

export function InviteMemberScreen({ route }: RouteProps<'InviteMember'>) {
  const { t } = useTranslation();
  const { workspaceId } = route.params;
  const addRequestId = useRequestId();
  const roles = useMembers(workspaceId).data?.invitableRoles ?? ['staff'];
  const form = useSchemaForm(formSchema, { email: '', role: 'staff', language: useLanguage() });
  const inviteMember = useInviteMember();

  const submitForm = form.createSubmitHandler((values) => {
    inviteMember.mutate(
      { path: { workspaceId }, body: addRequestId(values) },
      { onSuccess: () => showToast(t('members.sent', { email: values.email })), onError: form.showFieldErrors },
    );
  });

  return (
    <Screen
      title={t('members.invite')}
      subtitle={useFacilityName(workspaceId)}
      backIcon="close"
      offlineDetail={t('members.offline')}
      footer={<Button label={t('members.send')} isBusy={inviteMember.isPending} onPress={submitForm} />}
    >
      <ScrollContent isForm>
        <TextField
          control={form.control}
          name="email"
          label={t('auth.email')}
          hint={t('members.emailHint')}
          inputMode="email"
          autoComplete="off"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Controller
          control={form.control}
          name="role"
          render={({ field }) => (
            <Field label={t('members.role')}>
              <View role="radiogroup" aria-label={t('members.role')} className="gap-2.5">
                {roles.map((role) => (
                  <ChoiceRow
                    key={role}
                    role="radio"
                    variant="card"
                    label={t(`common.roles.${role}`)}
                    description={t(`members.roleDescriptions.${role}`)}
                    leading={<IconSquare icon={ROLE_ICONS[role]} tone={role === 'staff' ? 'violet' : 'success'} />}
                    isSelected={field.value === role}
                    onPress={() => field.onChange(role)}
                  />
                ))}
              </View>
            </Field>
          )}
        />
        <Controller
          control={form.control}
          name="language"
          render={({ field }) => (
            <SelectField
              label={t('members.language')}
              options={LanguageSchema.enum.map((value) => ({ value, label: t(`members.languages.${value}`) }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </ScrollContent>
      <UnsavedChangesGuard isDirty={form.formState.isDirty} isSaved={inviteMember.isSuccess} />
    </Screen>
  );
}
