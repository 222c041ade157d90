import { useQuery } from '@tanstack/react-query';

import { formatCalendarDate } from '@/lib/calendar-date';
import { useAccount } from '@/providers/session-provider';
import { readDirectory } from '@/stores/directory-storage';

export const STORED_DIRECTORY_KEY = ['stored-directory'];

/** The phone's copy of the directory: undefined until it is read, and null when there is none. */
export function useStoredDirectory(isEnabled: boolean) {
  const { storage } = useAccount();
  const { data } = useQuery({
    queryKey: STORED_DIRECTORY_KEY,
    queryFn: () => readDirectory(storage.cacheStorage, formatCalendarDate(new Date())),
    enabled: isEnabled,
    // No invalidation or reconnection parses the copy again; only a sync replaces it.
    staleTime: 'static',
    structuralSharing: false,
  });
  return data;
}
