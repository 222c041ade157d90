import type { OwnMembership } from '@/api/generated/types.gen';

import { useMemberships } from './use-memberships';
import { useSelectedMembership } from './use-selected-membership';

/** The facilities that the user owns or manages. Empty until the memberships have loaded. */
export function useManagedMemberships(): OwnMembership[] {
  return useMemberships().data?.items.filter(({ role }) => role !== 'staff') ?? [];
}

/** The selected facility's membership, or null without a selection and for staff. */
export function useSelectedManagedMembership(): OwnMembership | null {
  const membership = useSelectedMembership();
  return membership?.role === 'staff' ? null : membership;
}
