import { Any, type EntityManager, type SelectQueryBuilder } from 'typeorm';
import { mapAssignment } from './assignment-progress.js';
import { Assignment } from './assignment.entity.js';
import { LessonCompletion } from './lesson-completion.entity.js';
import { TrainingModule } from './training-module.entity.js';
import type { AssignmentCounts, AssignmentFilter, AssignmentResponse } from './training.schemas.js';

const FILTER_SQL: Record<AssignmentFilter, string> = {
  complete: 'assignment.completed_at IS NOT NULL',
  on_schedule: 'assignment.completed_at IS NULL AND assignment.due_date >= :today',
  overdue: 'assignment.completed_at IS NULL AND assignment.due_date < :today',
};

export const IS_ACTIVE_ASSIGNEE_SQL = `assignee.deletion_requested_at IS NULL AND EXISTS (
  SELECT 1 FROM memberships
  WHERE workspace_id = assignment.workspace_id AND user_id = assignment.user_id AND status = 'active')`;

export interface AssignmentScope {
  workspaceIds: string[];
  today: string;
  filter?: AssignmentFilter;
}

export function createAssignmentsQuery(manager: EntityManager): SelectQueryBuilder<Assignment> {
  return manager.createQueryBuilder(Assignment, 'assignment').leftJoinAndSelect('assignment.user', 'assignee');
}

/** A former member's complete assignments stay in the facility's record. Their unfinished ones do not. */
export function createWorkspaceAssignmentsQuery(
  manager: EntityManager,
  { workspaceIds, today, filter }: AssignmentScope,
) {
  return createAssignmentsQuery(manager)
    .where('assignment.workspace_id = ANY(:workspaceIds)', { workspaceIds, today })
    .andWhere(`(${FILTER_SQL.complete} OR (${IS_ACTIVE_ASSIGNEE_SQL}))`)
    .andWhere(filter ? FILTER_SQL[filter] : 'TRUE');
}

/** Adds the module and the lesson times to rows from `createAssignmentsQuery`. Runs two queries. */
export async function loadAssignmentProgress(
  manager: EntityManager,
  assignments: Assignment[],
  today: string,
): Promise<AssignmentResponse[]> {
  const modules = await manager.findBy(TrainingModule, { id: Any(assignments.map(({ moduleId }) => moduleId)) });
  const completions = await manager.find(LessonCompletion, {
    where: { assignmentId: Any(assignments.map(({ id }) => id)) },
    order: { completedAt: 'ASC', lessonId: 'ASC' },
  });
  const modulesById = new Map(modules.map((trainingModule) => [trainingModule.id, trainingModule]));
  const completionsByAssignmentId = new Map<string, LessonCompletion[]>(assignments.map(({ id }) => [id, []]));
  for (const completion of completions) completionsByAssignmentId.get(completion.assignmentId)?.push(completion);
  return assignments.flatMap((assignment) => {
    const trainingModule = modulesById.get(assignment.moduleId);
    const ownCompletions = completionsByAssignmentId.get(assignment.id) ?? [];
    return trainingModule ? [mapAssignment(assignment, trainingModule, ownCompletions, today)] : [];
  });
}

/** Returns every assignment in `scope`, earliest due date first. Runs three queries. */
export async function listWorkspaceAssignments(
  manager: EntityManager,
  scope: AssignmentScope,
): Promise<AssignmentResponse[]> {
  const assignments = await createWorkspaceAssignmentsQuery(manager, scope)
    .orderBy({ 'assignment.dueDate': 'ASC', 'assignment.moduleId': 'ASC', 'assignee.displayName': 'ASC' })
    .getMany();
  return loadAssignmentProgress(manager, assignments, scope.today);
}

export async function countWorkspaceAssignments(
  manager: EntityManager,
  scope: AssignmentScope,
): Promise<AssignmentCounts> {
  const counts = await createWorkspaceAssignmentsQuery(manager, scope)
    .select(`(count(*) FILTER (WHERE ${FILTER_SQL.complete}))::int`, 'completeCount')
    .addSelect(`(count(*) FILTER (WHERE ${FILTER_SQL.on_schedule}))::int`, 'onScheduleCount')
    .addSelect(`(count(*) FILTER (WHERE ${FILTER_SQL.overdue}))::int`, 'overdueCount')
    .getRawOne<AssignmentCounts>();
  return { completeCount: 0, onScheduleCount: 0, overdueCount: 0, ...counts };
}
