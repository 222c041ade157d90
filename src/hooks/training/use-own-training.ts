import { getOwnTrainingOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useQueuedEdits } from '@/hooks/common/use-edit-queue';
import { useStoredQuery } from '@/hooks/common/use-stored-query';
import { applyQueuedCompletions } from '@/lib/assignment-progress';
import { useApiClient } from '@/providers/api-provider';

/** The user's assignments and their modules, with the queued lesson completions applied. */
export function useOwnTraining() {
  const client = useApiClient();
  const completions = useQueuedEdits('lessonCompletion');
  return useStoredQuery({
    ...getOwnTrainingOptions({ client }),
    select: ({ assignments, modules }) => ({
      assignments: assignments.map((assignment) => applyQueuedCompletions(assignment, completions)),
      modules,
    }),
  });
}

/** `assignment` and `trainingModule` are undefined while loading, and once the assignment has been removed. */
export function useOwnAssignment(assignmentId: string) {
  const query = useOwnTraining();
  const assignment = query.data?.assignments.find(({ id }) => id === assignmentId);
  const trainingModule = query.data?.modules.find(({ id }) => id === assignment?.moduleId);
  return { query, assignment, trainingModule };
}
