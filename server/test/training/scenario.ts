import { randomUUID } from 'node:crypto';
import type { QueuedEdit } from '../../src/common/queued-edit.js';
import type { Assignment } from '../../src/training/assignment.entity.js';
import type { OwnTraining } from '../../src/training/training.schemas.js';
import { createAssignment } from '../factories/training.js';
import type { TestUser } from '../factories/users.js';
import { createClaimedFacility, createMember } from '../factories/workspaces.js';
import { clock, createClient } from '../support/test-server.js';

export function buildAssignmentPath({ workspaceId, id }: Assignment): string {
  return `/workspaces/${workspaceId}/assignments/${id}`;
}

/** Creates a facility whose one staff member has one assignment. */
export async function createAssignedStaff(overrides: Partial<Assignment> = {}) {
  const { owner, workspace } = await createClaimedFacility({ name: 'Casa Uno' });
  const staff = await createMember(workspace, 'staff');
  return { owner, workspace, staff, assignment: await createAssignment(workspace, staff, overrides) };
}

export function completeLesson(
  user: TestUser,
  assignment: Assignment,
  lessonId: string,
  edit: Partial<QueuedEdit> = {},
) {
  const now = clock.getNow().toISOString();
  return createClient(user)
    .put(`${buildAssignmentPath(assignment)}/completed-lessons/${lessonId}`)
    .send({ editId: randomUUID(), editedAt: now, sentAt: now, ...edit });
}

export async function getOwnTraining(user: TestUser): Promise<OwnTraining> {
  return (await createClient(user).get('/own-training').expect(200)).body as OwnTraining;
}
