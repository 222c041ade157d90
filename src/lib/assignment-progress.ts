import type { Assignment, LessonProgress, OwnTraining } from '@/api/generated/types.gen';

export interface QueuedCompletion {
  editedAt: string;
  payload: { assignmentId: string; lessonId: string };
}

/** `isQueued` marks a completion that the server has not received yet. */
export type LocalLesson = LessonProgress & { isQueued: boolean };
export type LocalAssignment = Omit<Assignment, 'lessons'> & { lessons: LocalLesson[] };

export interface AssignmentGroup {
  key: string;
  moduleTitle: Assignment['moduleTitle'];
  dueDate: string;
  assignments: Assignment[];
}

export function countCompletedLessons({ lessons }: Assignment): number {
  return lessons.filter(({ completedAt }) => completedAt !== null).length;
}

export function findNextLesson({ lessons }: Assignment): LessonProgress | undefined {
  return lessons.find(({ completedAt }) => completedAt === null);
}

/** Returns `assignment` as it will be once the server has received `completions`, which are ordered oldest first. */
export function applyQueuedCompletions(assignment: Assignment, completions: QueuedCompletion[]): LocalAssignment {
  const ownCompletions = completions.filter(({ payload }) => payload.assignmentId === assignment.id);
  const lessons = assignment.lessons.map((lesson) => {
    const completion = ownCompletions.find(({ payload }) => payload.lessonId === lesson.id);
    return completion && lesson.completedAt === null
      ? { ...lesson, completedAt: completion.editedAt, isQueued: true }
      : { ...lesson, isQueued: false };
  });
  if (!lessons.some(({ isQueued }) => isQueued)) return { ...assignment, lessons };
  if (lessons.some(({ completedAt }) => completedAt === null)) return { ...assignment, lessons, status: 'in_progress' };
  const completedAt = ownCompletions.at(-1)?.editedAt ?? null;
  return { ...assignment, lessons, status: 'complete', isOverdue: false, completedAt };
}

/** Groups by module and due date, in order of first appearance. Each group is sorted by assignee name. */
export function groupAssignments(assignments: Assignment[]): AssignmentGroup[] {
  const groups = new Map<string, AssignmentGroup>();
  for (const assignment of assignments) {
    const { moduleId, moduleTitle, dueDate } = assignment;
    const key = `${dueDate} ${moduleId}`;
    const group = groups.get(key) ?? { key, moduleTitle, dueDate, assignments: [] };
    group.assignments.push(assignment);
    groups.set(key, group);
  }
  for (const group of groups.values()) {
    group.assignments.sort((left, right) =>
      (left.assignee?.displayName ?? '').localeCompare(right.assignee?.displayName ?? ''),
    );
  }
  return [...groups.values()];
}

/** Keeps the assignments of `workspaceIds`, and the modules that those use. */
export function filterOwnTraining(training: OwnTraining, workspaceIds: string[]): OwnTraining {
  const assignments = training.assignments.filter(({ workspaceId }) => workspaceIds.includes(workspaceId));
  const modules = training.modules.filter(({ id }) => assignments.some(({ moduleId }) => moduleId === id));
  return { assignments, modules };
}
