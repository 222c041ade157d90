import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { SaveContactRequestSchema } from '@/api/generated/schemas.gen';
import { Button } from '@/components/ui/button';
import { QueryScreen } from '@/components/ui/query-screen';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { TextField } from '@/components/ui/text-field';
import { UnsavedChangesGuard } from '@/components/ui/unsaved-changes-guard';
import { useSchemaForm } from '@/hooks/common/use-schema-form';
import { useContactMutations } from '@/hooks/directory/use-contact-mutations';
import { useFacility } from '@/hooks/directory/use-facility';
import { findContact, useSavedContacts } from '@/hooks/directory/use-saved-contacts';
import type { RouteProps } from '@/navigation/route-params';

const FORM_SCHEMA = z.object({ note: z.string().trim().max(SaveContactRequestSchema.properties.note.maxLength) });

function NoteForm({ facilityId, note = '' }: { facilityId: string; note: string | undefined }) {
  const { t } = useTranslation();
  const facility = useFacility(facilityId).data;
  const { saveContact } = useContactMutations();
  const form = useSchemaForm(FORM_SCHEMA, { note });
  const submitForm = form.createSubmitHandler((body) => {
    saveContact.mutate({ path: { facilityId }, body }, { onError: form.showFieldErrors });
  });
  return (
    <Screen
      title={t('directory.noteTitle')}
      subtitle={facility?.name}
      offlineDetail={t('directory.savingNeedsConnection')}
      footer={<Button label={t('common.save')} isBusy={saveContact.isPending} onPress={submitForm} />}
    >
      <ScrollContent isForm>
        <TextField
          control={form.control}
          name="note"
          label={t('directory.note')}
          hint={t('directory.noteHint')}
          multiline
          autoFocus
        />
      </ScrollContent>
      <UnsavedChangesGuard isDirty={form.formState.isDirty} isSaved={saveContact.isSuccess} />
    </Screen>
  );
}

/** Saving a note also saves the facility as a contact. */
export function ContactNoteScreen({ route }: RouteProps<'ContactNote'>) {
  const { t } = useTranslation();
  const { facilityId } = route.params;
  const query = useSavedContacts();
  return (
    <QueryScreen title={t('directory.noteTitle')} query={query}>
      {(contacts) => <NoteForm facilityId={facilityId} note={findContact(contacts, facilityId)?.note} />}
    </QueryScreen>
  );
}
