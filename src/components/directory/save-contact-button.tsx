import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Facility } from '@/api/generated/types.gen';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useContactMutations } from '@/hooks/directory/use-contact-mutations';
import { useSavedContact } from '@/hooks/directory/use-saved-contacts';
import { useDevice } from '@/providers/environment-context';

/**
 * A bookmark toggle. Removing a contact that has a note asks first. A recycled row changes `facility`, so each piece of
 * state is checked against its id.
 */
export function SaveContactButton({
  facility: { id, name },
  variant,
}: {
  facility: Facility;
  variant: 'plain' | 'surface';
}) {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const [confirmingId, setConfirmingId] = useState<string | null>(null);
  const contact = useSavedContact(id);
  const { saveContact, removeContact } = useContactMutations();
  const path = { facilityId: id };
  const isSaving = saveContact.isPending && saveContact.variables.path.facilityId === id;
  const isRemoving = removeContact.isPending && removeContact.variables.path.facilityId === id;
  const isSaved = isSaving || (contact !== undefined && !isRemoving);

  function toggleContact() {
    if (isSaving || isRemoving) return;
    haptics.playSelection();
    if (!contact) saveContact.mutate({ path, body: {} });
    else if (contact.note) setConfirmingId(id);
    else removeContact.mutate({ path });
  }

  return (
    <>
      <IconButton
        icon={isSaved ? 'bookmarkSaved' : 'bookmark'}
        label={t(isSaved ? 'directory.removeNamed' : 'directory.saveNamed', { name })}
        variant={variant}
        color={isSaved ? 'brand' : undefined}
        onPress={toggleContact}
      />
      <ConfirmSheet
        isOpen={confirmingId === id}
        onClose={() => setConfirmingId(null)}
        title={t('directory.removeTitle')}
        message={t('directory.removeMessage', { name })}
        confirmLabel={t('directory.remove')}
        onConfirm={() => {
          setConfirmingId(null);
          removeContact.mutate({ path });
        }}
      />
    </>
  );
}
