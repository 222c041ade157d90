import { randomUUID } from 'node:crypto';
import type { Workspace } from '../../src/members/workspace.entity.js';
import { Assignment } from '../../src/training/assignment.entity.js';
import type { User } from '../../src/users/user.entity.js';
import { clock, getManager } from '../support/test-server.js';
import { createTrainingModule } from './content.js';

/** Without `moduleId`, it creates a module with the lessons `lights` and `steps`. */
export async function createAssignment(
  workspace: Workspace,
  user: User,
  overrides: Partial<Assignment> = {},
): Promise<Assignment> {
  const assignment = getManager().create(Assignment, {
    requestId: randomUUID(),
    workspaceId: workspace.id,
    userId: user.id,
    moduleId: overrides.moduleId ?? (await createTrainingModule()).id,
    dueDate: '2027-01-22',
    assignedAt: clock.getNow(),
    ...overrides,
  });
  return getManager().save(assignment);
}
