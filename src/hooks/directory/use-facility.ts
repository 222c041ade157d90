import { useQuery } from '@tanstack/react-query';

import { getFacilityOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { Facility } from '@/api/generated/types.gen';
import { useApiClient } from '@/providers/api-provider';

import { useSavedContact } from './use-saved-contacts';
import { useStoredDirectory } from './use-stored-directory';

/** Until the server answers, gives the phone's copy. A saved contact covers a facility that left the state list. */
export function useFacility(facilityId: string) {
  const client = useApiClient();
  const { data, error, refetch } = useQuery(getFacilityOptions({ client, path: { facilityId } }));
  const directory = useStoredDirectory(!data);
  const contact = useSavedContact(facilityId);
  const facility: Facility | undefined =
    data ?? directory?.facilities.find(({ id }) => id === facilityId) ?? contact?.facility;
  return {
    data: facility,
    error: facility || directory !== undefined ? error : null,
    refetch,
    /** 0 unless the phone's copy stands in for an unreachable server. */
    syncedAtMs: !data && error ? (directory?.syncedAtMs ?? 0) : 0,
  };
}
