import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  listSavedContactsQueryKey,
  removeSavedContactMutation,
  saveContactMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { useAccount } from '@/providers/session-provider';
import { showToast } from '@/stores/toast';

/** Each mutation refreshes only the contacts, not every loaded page of the directory, and stays pending until then. */
export function useContactMutations() {
  const { t } = useTranslation();
  const { client, queryClient } = useAccount();

  function refreshContacts(message: string) {
    showToast(message);
    return queryClient.invalidateQueries({ queryKey: listSavedContactsQueryKey({ client }) });
  }

  const saveContact = useMutation({
    ...saveContactMutation({ client }),
    meta: { skipsInvalidation: true },
    onSuccess: (_contact, { body }) =>
      refreshContacts(t(body.note === undefined ? 'directory.contactSaved' : 'directory.noteSaved')),
  });
  const removeContact = useMutation({
    ...removeSavedContactMutation({ client }),
    meta: { skipsInvalidation: true },
    onSuccess: () => refreshContacts(t('directory.contactRemoved')),
  });
  return { saveContact, removeContact };
}
