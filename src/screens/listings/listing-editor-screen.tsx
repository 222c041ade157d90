import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListingLanguageSchema, PaymentTypeSchema } from '@/api/generated/schemas.gen';
import type { Listing } from '@/api/generated/types.gen';
import { ListingChoices } from '@/components/listings/listing-choices';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { QueryScreen } from '@/components/ui/query-screen';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { TextField } from '@/components/ui/text-field';
import { UnsavedChangesGuard } from '@/components/ui/unsaved-changes-guard';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useFacility } from '@/hooks/directory/use-facility';
import { useDeleteListing } from '@/hooks/listings/use-delete-listing';
import { useListingForm } from '@/hooks/listings/use-listing-form';
import { useListingState } from '@/hooks/listings/use-listing-state';
import { useSaveListing } from '@/hooks/listings/use-save-listing';
import type { RouteProps } from '@/navigation/route-params';
import { showToast } from '@/stores/toast';

function ListingForm({ facilityId, listing }: { facilityId: string; listing: Listing | null }) {
  const { t } = useTranslation();
  const facility = useFacility(facilityId).data;
  const { control, formState, createSubmitHandler, showFieldErrors } = useListingForm(listing);
  const saveListing = useSaveListing();
  const deleteListing = useDeleteListing();
  const deleteSheet = useDisclosure();
  const path = { facilityId };

  const submitForm = createSubmitHandler((body) => {
    saveListing.mutate({ path, body }, { onSuccess: () => showToast(t('listings.saved')), onError: showFieldErrors });
  });

  function confirmDeletion() {
    deleteListing.mutate({ path }, { onSuccess: () => showToast(t('listings.deleted')), onSettled: deleteSheet.close });
  }

  return (
    <Screen
      title={t('listings.title')}
      subtitle={facility?.name}
      offlineDetail={t('directory.savingNeedsConnection')}
      footer={<Button label={t('listings.publish')} isBusy={saveListing.isPending} onPress={submitForm} />}
    >
      <ScrollContent isForm>
        <Banner message={t('listings.editorNotice')} />
        <TextField
          control={control}
          name="description"
          label={t('listings.description')}
          hint={t('listings.descriptionHint')}
          multiline
        />
        <TextField
          control={control}
          name="phone"
          label={t('listings.phone')}
          hint={t('listings.optional')}
          inputMode="tel"
          autoComplete="tel"
        />
        <TextField
          control={control}
          name="website"
          label={t('listings.website')}
          hint={t('listings.optional')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Controller
          control={control}
          name="languages"
          render={({ field: { value, onChange } }) => (
            <ListingChoices
              label={t('listings.languages')}
              choices={ListingLanguageSchema.enum}
              getChoiceLabel={(language) => t(`listings.languageNames.${language}`)}
              value={value}
              onChange={onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="paymentTypes"
          render={({ field: { value, onChange } }) => (
            <ListingChoices
              label={t('listings.payment')}
              choices={PaymentTypeSchema.enum}
              getChoiceLabel={(type) => t(`listings.paymentNames.${type}`)}
              value={value}
              onChange={onChange}
            />
          )}
        />
        {listing && <Button variant="danger" label={t('listings.delete')} onPress={deleteSheet.open} />}
      </ScrollContent>
      <ConfirmSheet
        isOpen={deleteSheet.isOpen}
        onClose={deleteSheet.close}
        title={t('listings.deleteTitle')}
        message={t('listings.deleteMessage')}
        confirmLabel={t('common.delete')}
        isBusy={deleteListing.isPending}
        onConfirm={confirmDeletion}
      />
      <UnsavedChangesGuard isDirty={formState.isDirty} isSaved={saveListing.isSuccess || deleteListing.isSuccess} />
    </Screen>
  );
}

export function ListingEditorScreen({ route }: RouteProps<'ListingEditor'>) {
  const { t } = useTranslation();
  const query = useListingState(route.params.facilityId);
  return (
    <QueryScreen title={t('listings.title')} query={query}>
      {({ listing }) => <ListingForm facilityId={route.params.facilityId} listing={listing} />}
    </QueryScreen>
  );
}
