import { useMemberships } from './use-memberships';

export function useFacilityName(workspaceId: string | undefined): string | undefined {
  return useMemberships().data?.items.find((membership) => membership.workspaceId === workspaceId)?.facility.name;
}
