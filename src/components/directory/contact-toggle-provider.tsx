import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Facility } from '@/api/generated/types.gen';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useContactMutations } from '@/hooks/directory/use-contact-mutations';
import { findContact, useSavedContacts } from '@/hooks/directory/use-saved-contacts';
import { useDevice } from '@/providers/environment-context';
import { createRequiredContext } from '@/providers/required-context';

interface ContactToggle {
  isContactSaved: (facilityId: string) => boolean;
  /** Removing a contact that has a note asks first. */
  toggleContact: (facility: Facility) => void;
}

const [ContactToggleContext, useContactToggle] = createRequiredContext<ContactToggle>('ContactToggleProvider');
export { useContactToggle };

/** Holds one query, one pair of mutations and one sheet for every SaveContactButton in `children`. */
export function ContactToggleProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const contacts = useSavedContacts().data;
  const { saveContact, removeContact } = useContactMutations();
  const [pendingStatesById, setPendingStatesById] = useState<Partial<Record<string, boolean>>>({});
  const [facilityToRemove, setFacilityToRemove] = useState<Facility | null>(null);

  async function sendSavedState(facilityId: string, isSaved: boolean) {
    const path = { facilityId };
    setPendingStatesById((states) => ({ ...states, [facilityId]: isSaved }));
    const request = isSaved ? saveContact.mutateAsync({ path, body: {} }) : removeContact.mutateAsync({ path });
    // The query client reports a failure.
    await Promise.allSettled([request]);
    setPendingStatesById((states) => ({ ...states, [facilityId]: undefined }));
  }

  function isContactSaved(facilityId: string) {
    return pendingStatesById[facilityId] ?? findContact(contacts, facilityId) !== undefined;
  }

  function toggleContact(facility: Facility) {
    if (pendingStatesById[facility.id] !== undefined) return;
    haptics.playSelection();
    const contact = findContact(contacts, facility.id);
    if (contact?.note) setFacilityToRemove(facility);
    else void sendSavedState(facility.id, !contact);
  }

  return (
    <ContactToggleContext value={{ isContactSaved, toggleContact }}>
      {children}
      {facilityToRemove && (
        <ConfirmSheet
          isOpen
          onClose={() => setFacilityToRemove(null)}
          title={t('directory.removeTitle')}
          message={t('directory.removeMessage', { name: facilityToRemove.name })}
          confirmLabel={t('directory.remove')}
          onConfirm={() => {
            setFacilityToRemove(null);
            void sendSavedState(facilityToRemove.id, false);
          }}
        />
      )}
    </ContactToggleContext>
  );
}
