import type { Assignment } from './assignment.entity.js';
import type { LessonCompletion } from './lesson-completion.entity.js';
import type { TrainingModule } from './training-module.entity.js';
import type { AssignmentResponse, LessonProgress } from './training.schemas.js';

/** An unfinished assignment follows the module's current lessons. A complete one keeps the lessons that were done. */
function listLessonProgress(
  assignment: Assignment,
  trainingModule: TrainingModule,
  completions: LessonCompletion[],
): LessonProgress[] {
  const completedLessons = completions.map(({ lessonId, lessonTitle, completedAt }) => ({
    id: lessonId,
    title: lessonTitle,
    completedAt: completedAt.toISOString(),
  }));
  const currentLessons = trainingModule.lessons.map(({ id, title }) => ({
    id,
    title,
    completedAt: completedLessons.find((lesson) => lesson.id === id)?.completedAt ?? null,
  }));
  if (!assignment.completedAt) return currentLessons;
  const removedLessons = completedLessons.filter(({ id }) => !currentLessons.some((lesson) => lesson.id === id));
  return [...currentLessons.filter(({ completedAt }) => completedAt), ...removedLessons];
}

export function mapAssignment(
  assignment: Assignment,
  trainingModule: TrainingModule,
  completions: LessonCompletion[],
  today: string,
): AssignmentResponse {
  const { id, workspaceId, moduleId, user, dueDate, assignedAt, completedAt } = assignment;
  const lessons = listLessonProgress(assignment, trainingModule, completions);
  const unfinishedStatus = lessons.some((lesson) => lesson.completedAt) ? 'in_progress' : 'assigned';
  return {
    id,
    workspaceId,
    moduleId,
    moduleTitle: trainingModule.title,
    assignee: user && !user.deletionRequestedAt ? { id: user.id, displayName: user.displayName } : null,
    status: completedAt ? 'complete' : unfinishedStatus,
    isOverdue: !completedAt && dueDate < today,
    dueDate,
    assignedAt: assignedAt.toISOString(),
    completedAt: completedAt?.toISOString() ?? null,
    lessons,
  };
}
