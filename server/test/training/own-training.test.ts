import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { Membership } from '../../src/members/membership.entity.js';
import { completeFinishedAssignments } from '../../src/training/complete-assignments.js';
import { TrainingModule } from '../../src/training/training-module.entity.js';
import { createAssignment } from '../factories/training.js';
import { createClaimedFacility, createMember, revokeMembership } from '../factories/workspaces.js';
import { clock, getManager, useTestServer } from '../support/test-server.js';
import { completeLesson, createAssignedStaff, getOwnTraining } from './scenario.js';

useTestServer();

async function replaceLessons(moduleId: string, lessonIds: string[]): Promise<void> {
  const lessons = lessonIds.map((id) => ({ id, title: { en: id, es: id }, body: { en: id, es: id } }));
  await getManager().update(TrainingModule, { id: moduleId }, { lessons });
}

describe('own training', () => {
  it("lists the user's assignments and modules in every facility, and no one else's", async () => {
    const { workspace, staff, assignment } = await createAssignedStaff();
    await createAssignment(workspace, await createMember(workspace, 'staff'));
    const { workspace: secondWorkspace } = await createClaimedFacility();
    const membership = { workspaceId: secondWorkspace.id, userId: staff.id, createdAt: clock.getNow() };
    await getManager().insert(Membership, { ...membership, role: 'staff', status: 'active' });
    const secondAssignment = await createAssignment(secondWorkspace, staff, { dueDate: '2027-05-01' });

    const { assignments, modules } = await getOwnTraining(staff);

    expect(assignments.map(({ id }) => id)).toEqual([assignment.id, secondAssignment.id]);
    expect(modules).toHaveLength(2);
  });

  it('drops the assignments of a lost membership', async () => {
    const { workspace, staff } = await createAssignedStaff({ completedAt: clock.getNow() });

    await revokeMembership(workspace, staff);

    expect(await getOwnTraining(staff)).toEqual({ assignments: [], modules: [] });
  });
});

describe('completing a lesson', () => {
  it('stores the time of the edit, corrected for the clock of the phone', async () => {
    const { staff, assignment } = await createAssignedStaff();
    clock.setTime('2027-01-16T10:10:00Z');

    const edit = { editedAt: '2099-01-01T10:00:00Z', sentAt: '2099-01-01T10:10:00Z' };
    const response = await completeLesson(staff, assignment, 'lights', edit);

    expect(response.body).toMatchObject({
      status: 'in_progress',
      lessons: [{ completedAt: '2027-01-16T10:00:00.000Z' }, { completedAt: null }],
    });
  });

  it('changes nothing on a replay', async () => {
    const { staff, assignment } = await createAssignedStaff();
    const edit = { editId: randomUUID() };
    const firstResponse = await completeLesson(staff, assignment, 'lights', edit).expect(200);
    clock.advanceTime({ hours: 1 });

    const response = await completeLesson(staff, assignment, 'lights', edit);

    expect(response.body).toEqual(firstResponse.body);
  });

  it('merges simultaneous completions into a complete assignment', async () => {
    const { staff, assignment } = await createAssignedStaff();

    await Promise.all(['lights', 'steps', 'lights'].map((id) => completeLesson(staff, assignment, id).expect(200)));

    expect((await getOwnTraining(staff)).assignments).toMatchObject([
      { status: 'complete', completedAt: clock.getNow().toISOString() },
    ]);
  });

  it('is refused for anyone but the assignee', async () => {
    const { owner, assignment } = await createAssignedStaff();

    expect((await completeLesson(owner, assignment, 'lights')).status).toBe(404);
  });

  it('is refused for a lesson that the module does not have', async () => {
    const { staff, assignment } = await createAssignedStaff();

    expect((await completeLesson(staff, assignment, 'unknown')).status).toBe(404);
  });
});

describe('an edit to the module', () => {
  it('keeps the progress of an unfinished assignment', async () => {
    const { staff, assignment } = await createAssignedStaff();
    await completeLesson(staff, assignment, 'lights');

    await replaceLessons(assignment.moduleId, ['rails', 'lights']);

    expect((await getOwnTraining(staff)).assignments[0]?.lessons).toMatchObject([
      { id: 'rails', completedAt: null },
      { id: 'lights', completedAt: clock.getNow().toISOString() },
    ]);
  });

  it('leaves a complete assignment with the lessons that were done', async () => {
    const { staff, assignment } = await createAssignedStaff();
    await completeLesson(staff, assignment, 'lights');
    await completeLesson(staff, assignment, 'steps');

    await replaceLessons(assignment.moduleId, ['lights', 'rails']);

    expect((await getOwnTraining(staff)).assignments).toMatchObject([
      { status: 'complete', lessons: [{ id: 'lights' }, { title: { en: 'Steps' } }] },
    ]);
  });

  it('completes an assignment whose last remaining lesson was removed', async () => {
    const { staff, assignment } = await createAssignedStaff();
    await completeLesson(staff, assignment, 'lights');
    await replaceLessons(assignment.moduleId, ['lights']);

    await completeFinishedAssignments(getManager());

    expect((await getOwnTraining(staff)).assignments).toMatchObject([{ status: 'complete' }]);
  });
});
