import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ClaimantRoleSchema, ClaimRequestSchema } from '@/api/generated/schemas.gen';
import type { ClaimState } from '@/api/generated/types.gen';
import { ProofPhotoField } from '@/components/claims/proof-photo-field';
import { QueryScreen } from '@/components/ui/query-screen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { IconSquare } from '@/components/ui/icon-square';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SelectField } from '@/components/ui/select-field';
import { TextField } from '@/components/ui/text-field';
import { UnsavedChangesGuard } from '@/components/ui/unsaved-changes-guard';
import { useClaimState } from '@/hooks/claims/use-claim-state';
import { useSubmitClaim } from '@/hooks/claims/use-submit-claim';
import { useRequestId } from '@/hooks/common/use-request-id';
import { useIsOnline } from '@/hooks/common/use-is-online';
import { useSchemaForm } from '@/hooks/common/use-schema-form';
import type { RouteProps } from '@/navigation/route-params';

function ClaimForm({ facility, owner }: ClaimState) {
  const { t } = useTranslation();
  const addRequestId = useRequestId();
  const isOnline = useIsOnline();
  const submitClaim = useSubmitClaim();
  const formSchema = z.object({
    claimantRole: z.enum(ClaimantRoleSchema.enum),
    licenseNumber: z.string().trim().min(1).max(ClaimRequestSchema.properties.licenseNumber.maxLength),
    photo: z.object({ uri: z.string(), base64: z.string() }, t('claims.photo.required')),
  });
  const form = useSchemaForm(formSchema, { claimantRole: 'owner', licenseNumber: '', photo: undefined });

  const submitForm = form.createSubmitHandler(({ photo, ...values }) => {
    const body = addRequestId({ ...values, facilityId: facility.id, photo: photo.base64 });
    submitClaim.mutate({ body }, { onError: form.showFieldErrors });
  });

  return (
    <Screen
      title={t('claims.form.title')}
      offlineDetail={t('claims.needsConnection')}
      footer={
        <Button
          label={t('claims.form.submit')}
          isBusy={submitClaim.isPending}
          isDisabled={!isOnline}
          onPress={submitForm}
        />
      }
    >
      <ScrollContent isForm>
        <RowGroup>
          <Row
            title={facility.name}
            subtitle={`${facility.street}, ${facility.city}`}
            leading={<IconSquare icon="facility" />}
          />
        </RowGroup>
        {owner === 'other' && <Banner tone="warning" icon="warning" message={t('claims.form.ownedNotice')} />}
        <Controller
          control={form.control}
          name="claimantRole"
          render={({ field }) => (
            <SelectField
              label={t('claims.form.role')}
              options={ClaimantRoleSchema.enum.map((role) => ({ value: role, label: t(`claims.roles.${role}`) }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <TextField
          control={form.control}
          name="licenseNumber"
          label={t('directory.licenseNumber')}
          hint={t('claims.form.licenseHint')}
          inputMode="numeric"
          autoComplete="off"
        />
        <Controller
          control={form.control}
          name="photo"
          render={({ field, fieldState }) => (
            <ProofPhotoField value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
          )}
        />
      </ScrollContent>
      <UnsavedChangesGuard isDirty={form.formState.isDirty} isSaved={submitClaim.isSuccess} />
    </Screen>
  );
}

export function ClaimFormScreen({ route }: RouteProps<'ClaimForm'>) {
  const { t } = useTranslation();
  const query = useClaimState(route.params.facilityId);
  return (
    <QueryScreen title={t('claims.form.title')} query={query}>
      {(claimState) => <ClaimForm {...claimState} />}
    </QueryScreen>
  );
}
