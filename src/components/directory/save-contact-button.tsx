import { useTranslation } from 'react-i18next';

import type { Facility } from '@/api/generated/types.gen';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useDisclosure } from '@/hooks/common/use-disclosure';
import { useContactMutations } from '@/hooks/directory/use-contact-mutations';
import { useSavedContact } from '@/hooks/directory/use-saved-contacts';
import { useDevice } from '@/providers/environment-context';

/** A bookmark toggle. Removing a contact that has a note asks first. */
export function SaveContactButton({
  facility: { id, name },
  variant,
}: {
  facility: Facility;
  variant: 'plain' | 'surface';
}) {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const sheet = useDisclosure();
  const contact = useSavedContact(id);
  const { saveContact, removeContact } = useContactMutations();
  const path = { facilityId: id };
  const isSaved = saveContact.isPending || (contact !== undefined && !removeContact.isPending);

  function toggleContact() {
    if (saveContact.isPending || removeContact.isPending) return;
    haptics.playSelection();
    if (!contact) saveContact.mutate({ path, body: {} });
    else if (contact.note) sheet.open();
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
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('directory.removeTitle')}
        message={t('directory.removeMessage', { name })}
        confirmLabel={t('directory.remove')}
        onConfirm={() => {
          sheet.close();
          removeContact.mutate({ path });
        }}
      />
    </>
  );
}
