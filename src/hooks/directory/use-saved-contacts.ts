import { listSavedContactsOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { SavedContact, SavedContactList } from '@/api/generated/types.gen';
import { useStoredQuery } from '@/hooks/common/use-stored-query';
import { useApiClient } from '@/providers/api-provider';

export function useSavedContacts() {
  const client = useApiClient();
  return useStoredQuery(listSavedContactsOptions({ client }));
}

export function findContact(contacts: SavedContactList | undefined, facilityId: string): SavedContact | undefined {
  return contacts?.items.find(({ facility }) => facility.id === facilityId);
}

export function useSavedContact(facilityId: string) {
  return findContact(useSavedContacts().data, facilityId);
}
