import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { z } from 'zod';
import { NotFoundError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { buildPage, decodeCursor, PAGE_SIZE } from '../common/pagination.js';
import { calendarDateSchema, contentIdSchema } from '../common/schemas.js';
import {
  countWorkspaceAssignments,
  loadAssignmentProgress,
  createWorkspaceAssignmentsQuery,
} from './assignment-queries.js';
import type { AssignmentCounts, AssignmentPage, AssignmentQuery, AssignmentResponse } from './training.schemas.js';

/** `dueDate` and `moduleId`, separated by a space. */
const sortKeySchema = z
  .string()
  .transform((sortKey) => sortKey.split(' '))
  .pipe(z.tuple([calendarDateSchema, contentIdSchema]));

@Injectable()
export class TrainingProgressService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
  ) {}

  /** Latest due date first. Assignments that share a due date and a module are adjacent. */
  async listAssignments(workspaceId: string, { filter, cursor }: AssignmentQuery): Promise<AssignmentPage> {
    const today = this.clock.getToday();
    const query = createWorkspaceAssignmentsQuery(this.manager, { workspaceIds: [workspaceId], today, filter })
      .orderBy({ 'assignment.dueDate': 'DESC', 'assignment.moduleId': 'DESC', 'assignment.id': 'DESC' })
      .limit(PAGE_SIZE + 1);
    if (cursor) {
      const { sortKey, id } = decodeCursor(cursor, sortKeySchema);
      const [dueDate, moduleId] = sortKey;
      const condition = '(assignment.due_date, assignment.module_id, assignment.id) < (:dueDate, :moduleId, :id)';
      query.andWhere(condition, { dueDate, moduleId, id });
    }
    const rows = await loadAssignmentProgress(this.manager, await query.getMany(), today);
    return buildPage(rows, (row) => `${row.dueDate} ${row.moduleId}`);
  }

  async getAssignment(workspaceId: string, assignmentId: string): Promise<AssignmentResponse> {
    const today = this.clock.getToday();
    const rows = await createWorkspaceAssignmentsQuery(this.manager, { workspaceIds: [workspaceId], today })
      .andWhere({ id: assignmentId })
      .getMany();
    const [assignment] = await loadAssignmentProgress(this.manager, rows, today);
    if (!assignment) throw new NotFoundError('Assignment', assignmentId);
    return assignment;
  }

  countAssignments(workspaceId: string): Promise<AssignmentCounts> {
    return countWorkspaceAssignments(this.manager, { workspaceIds: [workspaceId], today: this.clock.getToday() });
  }
}
