import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { RequestListingAccessSchema } from '@/api/generated/schemas.gen';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { UnsavedChangesGuard } from '@/components/ui/unsaved-changes-guard';
import { useRequestId } from '@/hooks/common/use-request-id';
import { useSchemaForm } from '@/hooks/common/use-schema-form';
import { useFacility } from '@/hooks/directory/use-facility';
import { useRequestListingAccess } from '@/hooks/listings/use-request-listing-access';
import type { RouteProps } from '@/navigation/route-params';
import { showToast } from '@/stores/toast';

const FORM_SCHEMA = z.object({
  note: z.string().trim().min(1).max(RequestListingAccessSchema.properties.note.maxLength),
});

export function ListingAccessFormScreen({ route }: RouteProps<'ListingAccessForm'>) {
  const { t } = useTranslation();
  const { facilityId } = route.params;
  const facility = useFacility(facilityId).data;
  const addRequestId = useRequestId();
  const requestAccess = useRequestListingAccess();
  const form = useSchemaForm(FORM_SCHEMA, { note: '' });

  const submitForm = form.createSubmitHandler(({ note }) => {
    requestAccess.mutate(
      { path: { facilityId }, body: addRequestId({ note }) },
      { onSuccess: () => showToast(t('listings.requestSent')), onError: form.showFieldErrors },
    );
  });

  return (
    <Screen
      title={t('listings.requestTitle')}
      subtitle={facility?.name}
      offlineDetail={t('directory.savingNeedsConnection')}
      footer={<Button label={t('listings.sendRequest')} isBusy={requestAccess.isPending} onPress={submitForm} />}
    >
      <ScrollContent isForm>
        <Text color="muted">{t('listings.requestMessage')}</Text>
        <TextField
          control={form.control}
          name="note"
          label={t('listings.requestNote')}
          hint={t('listings.requestNoteHint')}
          multiline
        />
      </ScrollContent>
      <UnsavedChangesGuard isDirty={form.formState.isDirty} isSaved={requestAccess.isSuccess} />
    </Screen>
  );
}
