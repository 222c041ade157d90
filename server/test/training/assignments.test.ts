import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { Workspace } from '../../src/members/workspace.entity.js';
import { Assignment } from '../../src/training/assignment.entity.js';
import type { AssignmentPage, AssignModuleRequest } from '../../src/training/training.schemas.js';
import { User } from '../../src/users/user.entity.js';
import { createTrainingModule } from '../factories/content.js';
import { createAssignment } from '../factories/training.js';
import { createUser, type TestUser } from '../factories/users.js';
import { createClaimedFacility, createMember, revokeMembership } from '../factories/workspaces.js';
import { createInvite, listOwnRoles } from '../members/requests.js';
import { clock, createClient, getManager, inbox, useTestServer, waitForJobs } from '../support/test-server.js';
import { buildAssignmentPath, createAssignedStaff, getOwnTraining } from './scenario.js';

useTestServer();

async function assignModule(actor: TestUser, workspace: Workspace, overrides: Partial<AssignModuleRequest>) {
  const moduleId = overrides.moduleId ?? (await createTrainingModule()).id;
  return createClient(actor)
    .post(`/workspaces/${workspace.id}/assignments`)
    .send({ id: randomUUID(), moduleId, userIds: [actor.id], dueDate: '2027-02-01', ...overrides });
}

async function listAssignments(actor: TestUser, workspace: Workspace, query: object = {}): Promise<AssignmentPage> {
  const response = await createClient(actor).get(`/workspaces/${workspace.id}/assignments`).query(query).expect(200);
  return response.body as AssignmentPage;
}

describe('assigning a module', () => {
  it("e-mails each assignee once, in the assignee's language, when the request is retried", async () => {
    const { owner, workspace } = await createClaimedFacility();
    const staff = await createMember(workspace, 'staff', { language: 'es' });
    const request = { id: randomUUID(), moduleId: (await createTrainingModule()).id, userIds: [staff.id, owner.id] };
    await assignModule(owner, workspace, request);

    const response = await assignModule(owner, workspace, request);
    await waitForJobs();

    expect(response.body).toEqual({ assignedCount: 2, skippedCount: 0 });
    expect(inbox.listMessages(owner.email)).toMatchObject([{ subject: 'New training: Porch safety' }]);
    expect(inbox.listMessages(staff.email)).toMatchObject([{ text: expect.stringContaining('1 de febrero de 2027') }]);
  });

  it('sends no e-mail to a suspended assignee', async () => {
    const { owner, workspace } = await createClaimedFacility();
    const staff = await createMember(workspace, 'staff', { suspendedAt: clock.getNow() });

    const response = await assignModule(owner, workspace, { userIds: [staff.id] });
    await waitForJobs();

    expect(response.body.assignedCount).toBe(1);
    expect(inbox.listMessages(staff.email)).toEqual([]);
  });

  it.each([{ status: 'draft' as const }, { retiredAt: new Date(0) }])('refuses a module with %o', async (values) => {
    const { owner, workspace } = await createClaimedFacility();

    const response = await assignModule(owner, workspace, { moduleId: (await createTrainingModule(values)).id });

    expect(response.body).toMatchObject({ status: 409, code: 'module_not_published' });
  });

  it('lists only published modules', async () => {
    const { owner, workspace } = await createClaimedFacility();
    const { id } = await createTrainingModule();
    await createTrainingModule({ status: 'draft' });

    const response = await createClient(owner).get(`/workspaces/${workspace.id}/training-modules`);

    expect(response.body.items).toMatchObject([{ id, citations: [{ citation: '999.01(1)' }] }]);
  });

  it('assigns nothing when one assignee is not a member', async () => {
    const { owner, workspace } = await createClaimedFacility();

    const response = await assignModule(owner, workspace, { userIds: [owner.id, (await createUser()).id] });

    expect(response.body.fieldErrors).toEqual([{ field: 'userIds', code: 'assignee_not_member' }]);
    expect(await getManager().count(Assignment)).toBe(0);
  });

  it.each([
    ['2027-01-14', 422],
    ['2027-01-15', 200],
    ['2029-01-16', 422],
  ])('answers dueDate %s with %i', async (dueDate, expectedStatus) => {
    const { owner, workspace } = await createClaimedFacility();

    const response = await assignModule(owner, workspace, { dueDate });

    expect(response.status).toBe(expectedStatus);
  });

  it('skips a member who has the module unfinished', async () => {
    const { owner, workspace, staff, assignment } = await createAssignedStaff();

    const response = await assignModule(owner, workspace, {
      moduleId: assignment.moduleId,
      userIds: [staff.id, owner.id],
    });

    expect(response.body).toEqual({ assignedCount: 1, skippedCount: 1 });
  });

  it('repeats a complete module once under simultaneous requests', async () => {
    const { owner, workspace, staff, assignment } = await createAssignedStaff({ completedAt: clock.getNow() });
    const request = { moduleId: assignment.moduleId, userIds: [staff.id] };

    await Promise.all([assignModule(owner, workspace, request), assignModule(owner, workspace, request)]);

    expect((await getOwnTraining(staff)).assignments).toMatchObject([{ status: 'complete' }, { status: 'assigned' }]);
  });
});

describe('changing an assignment', () => {
  it('changes the due date', async () => {
    const { owner, staff, assignment } = await createAssignedStaff();

    await createClient(owner).patch(buildAssignmentPath(assignment)).send({ dueDate: '2027-03-01' }).expect(204);

    expect((await getOwnTraining(staff)).assignments).toMatchObject([{ dueDate: '2027-03-01' }]);
  });

  it('removes an unfinished assignment', async () => {
    const { owner, staff, assignment } = await createAssignedStaff();

    await createClient(owner).delete(buildAssignmentPath(assignment)).expect(204);

    expect(await getOwnTraining(staff)).toEqual({ assignments: [], modules: [] });
  });

  it('refuses to remove a complete assignment', async () => {
    const { owner, assignment } = await createAssignedStaff({ completedAt: clock.getNow() });

    const response = await createClient(owner).delete(buildAssignmentPath(assignment));

    expect(response.body).toMatchObject({ status: 409, code: 'assignment_complete' });
  });

  it.each(['get', 'delete'] as const)("answers %s of another workspace's assignment with 404", async (method) => {
    const { assignment } = await createAssignedStaff();
    const { owner, workspace } = await createClaimedFacility();

    const response = await createClient(owner)[method](`/workspaces/${workspace.id}/assignments/${assignment.id}`);

    expect(response.status).toBe(404);
  });
});

describe('the completion table', () => {
  it.each([
    ['2027-01-23T04:59:00Z', 0],
    ['2027-01-23T05:00:00Z', 1],
  ])('at %s counts %i overdue, by the date in Florida', async (time, overdueCount) => {
    const { owner, workspace } = await createAssignedStaff({ dueDate: '2027-01-22' });
    clock.setTime(time);

    const response = await createClient(owner).get(`/workspaces/${workspace.id}/assignment-counts`);

    expect(response.body).toEqual({ completeCount: 0, onScheduleCount: 1 - overdueCount, overdueCount });
    expect((await listAssignments(owner, workspace, { filter: 'overdue' })).items).toHaveLength(overdueCount);
  });

  it("keeps only a revoked member's complete assignments", async () => {
    const { owner, workspace, staff } = await createAssignedStaff();
    const { id } = await createAssignment(workspace, staff, { completedAt: clock.getNow() });

    await revokeMembership(workspace, staff);

    expect((await listAssignments(owner, workspace)).items).toMatchObject([{ id, assignee: { id: staff.id } }]);
  });

  it('restores the unfinished assignment of a revoked member who is invited again', async () => {
    const { owner, workspace, staff, assignment } = await createAssignedStaff();
    await revokeMembership(workspace, staff);

    await createInvite(owner, workspace, { email: staff.email });
    await listOwnRoles(staff);

    expect((await getOwnTraining(staff)).assignments).toMatchObject([{ id: assignment.id }]);
  });

  it("keeps a deleted account's complete assignment without a name", async () => {
    const { owner, workspace, staff } = await createAssignedStaff({ completedAt: clock.getNow() });

    await getManager().delete(User, { id: staff.id });

    expect((await listAssignments(owner, workspace)).items).toMatchObject([{ status: 'complete', assignee: null }]);
  });

  it('pages through assignments that share a module and a due date', async () => {
    const { owner, workspace, staff, assignment } = await createAssignedStaff();
    const values = { moduleId: assignment.moduleId, completedAt: clock.getNow() };
    await Promise.all(Array.from({ length: 30 }, () => createAssignment(workspace, staff, values)));

    const firstPage = await listAssignments(owner, workspace);
    const secondPage = await listAssignments(owner, workspace, { cursor: firstPage.nextCursor });

    expect(secondPage).toMatchObject({ items: { length: 1 }, nextCursor: null });
    expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(31);
  });
});
