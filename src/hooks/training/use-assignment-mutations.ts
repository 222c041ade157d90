import { useMutation } from '@tanstack/react-query';

import {
  assignModuleMutation,
  changeAssignmentDueDateMutation,
  removeAssignmentMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { useApiClient } from '@/providers/api-provider';

export function useAssignModule() {
  const client = useApiClient();
  return useMutation(assignModuleMutation({ client }));
}

export function useChangeAssignmentDueDate() {
  const client = useApiClient();
  return useMutation(changeAssignmentDueDateMutation({ client }));
}

export function useRemoveAssignment() {
  const client = useApiClient();
  return useMutation(removeAssignmentMutation({ client }));
}
