import { getRoomEligibilityOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { Facility, RoomEligibility } from '@/api/generated/types.gen';
import { useStoredQuery } from '@/hooks/common/use-stored-query';
import { useApiClient } from '@/providers/api-provider';

export function useRoomEligibility() {
  return useStoredQuery(getRoomEligibilityOptions({ client: useApiClient() }));
}

export function listEligibleFacilities(eligibility: RoomEligibility | undefined): Facility[] {
  return eligibility?.items.filter(({ reason }) => reason === null).map(({ facility }) => facility) ?? [];
}
