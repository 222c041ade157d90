import { useEffect } from 'react';

import { getOwnTrainingOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useMemberships } from '@/hooks/members/use-memberships';
import { filterOwnTraining } from '@/lib/assignment-progress';
import { useAccount } from '@/providers/session-provider';

import { useOwnTraining } from './use-own-training';

/** Stores the user's training before any screen asks for it, and erases the assignments of a lost membership. */
export function useOwnTrainingSync(): void {
  const { client, persister } = useAccount();
  const { data: training, dataUpdatedAt: trainingUpdatedAt } = useOwnTraining();
  const { data: memberships, dataUpdatedAt: membershipsUpdatedAt } = useMemberships();

  useEffect(() => {
    // A membership list that is older than the training can lack a facility that the user has joined since.
    if (!training || !memberships || membershipsUpdatedAt < trainingUpdatedAt) return;
    const workspaceIds = memberships.items.map(({ workspaceId }) => workspaceId);
    if (training.assignments.every(({ workspaceId }) => workspaceIds.includes(workspaceId))) return;
    const { queryKey } = getOwnTrainingOptions({ client });
    void persister.updateStoredQuery(queryKey, (storedTraining) => filterOwnTraining(storedTraining, workspaceIds));
  }, [client, persister, training, trainingUpdatedAt, memberships, membershipsUpdatedAt]);
}
