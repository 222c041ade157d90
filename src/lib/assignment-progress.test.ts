import fc from 'fast-check';

import type { Assignment } from '@/api/generated/types.gen';

import {
  applyQueuedCompletions,
  countCompletedLessons,
  filterOwnTraining,
  groupAssignments,
} from './assignment-progress';

const TITLE = { en: 'Title', es: 'Título' };
const LESSON_IDS = ['first', 'second', 'third'];
const STORED_TIME = '2027-01-02T10:00:00.000Z';

function buildAssignment(overrides: Partial<Assignment> = {}): Assignment {
  return {
    id: 'assignment-1',
    workspaceId: 'workspace-1',
    moduleId: 'module-1',
    moduleTitle: TITLE,
    assignee: null,
    status: 'assigned',
    isOverdue: true,
    dueDate: '2027-01-05',
    assignedAt: STORED_TIME,
    completedAt: null,
    lessons: LESSON_IDS.map((id) => ({ id, title: TITLE, completedAt: null })),
    ...overrides,
  };
}

function buildCompletion(lessonId: string, assignmentId = 'assignment-1') {
  return { editedAt: '2027-01-10T10:00:00.000Z', payload: { assignmentId, lessonId } };
}

describe('applyQueuedCompletions', () => {
  it('completes each lesson once, whatever the order and the repeats', () => {
    const property = fc.property(fc.array(fc.constantFrom(...LESSON_IDS)), (lessonIds) => {
      const completions = lessonIds.map((id) => buildCompletion(id));
      const distinctCount = new Set(lessonIds).size;

      const assignment = applyQueuedCompletions(buildAssignment(), completions);

      expect(countCompletedLessons(assignment)).toBe(distinctCount);
      expect(assignment.status).toBe(['assigned', 'in_progress', 'in_progress', 'complete'][distinctCount]);
      expect(assignment.isOverdue).toBe(distinctCount < LESSON_IDS.length);
    });
    fc.assert(property, { seed: 1 });
  });

  it('keeps the time that the server already has', () => {
    const assignment = buildAssignment({ lessons: [{ id: 'first', title: TITLE, completedAt: STORED_TIME }] });

    const { lessons } = applyQueuedCompletions(assignment, [buildCompletion('first')]);

    expect(lessons).toMatchObject([{ completedAt: STORED_TIME, isQueued: false }]);
  });

  it('ignores a completion of the same lesson in another assignment', () => {
    const assignment = applyQueuedCompletions(buildAssignment(), [buildCompletion('first', 'assignment-2')]);

    expect(countCompletedLessons(assignment)).toBe(0);
  });
});

describe('groupAssignments', () => {
  it('groups by module and due date, with each group sorted by name', () => {
    const groups = groupAssignments([
      buildAssignment({ id: 'bea', assignee: { id: 'user-2', displayName: 'Bea' } }),
      buildAssignment({ id: 'ada', assignee: { id: 'user-1', displayName: 'Ada' } }),
      buildAssignment({ id: 'earlier', dueDate: '2026-01-05' }),
    ]);

    expect(groups.map(({ assignments }) => assignments.map(({ id }) => id))).toEqual([['ada', 'bea'], ['earlier']]);
  });
});

describe('filterOwnTraining', () => {
  it('drops the assignments of other workspaces, and the modules that only they use', () => {
    const assignments = [buildAssignment(), buildAssignment({ workspaceId: 'workspace-2', moduleId: 'module-2' })];
    const modules = ['module-1', 'module-2'].map((id) => ({
      id,
      title: TITLE,
      summary: TITLE,
      lessons: [],
      citations: [],
    }));

    const training = filterOwnTraining({ assignments, modules }, ['workspace-1']);

    expect(training).toEqual({ assignments: [assignments[0]], modules: [modules[0]] });
  });
});
