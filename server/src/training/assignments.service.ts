import { Injectable } from '@nestjs/common';
import { EntityManager, In } from 'typeorm';
import { ConflictError, InvalidFieldError, NotFoundError } from '../common/api-error.js';
import { addToDate } from '../common/calendar-date.js';
import { Clock } from '../common/clock.js';
import { JobsService, type JobQueue } from '../jobs/jobs.service.js';
import { MailTransport } from '../mail/mail-transport.js';
import { Membership } from '../members/membership.entity.js';
import { lockWorkspaceAs } from '../members/workspace-lock.js';
import { IS_ACTIVE_ASSIGNEE_SQL, createAssignmentsQuery } from './assignment-queries.js';
import { Assignment } from './assignment.entity.js';
import { buildAssignmentMail } from './assignment.mail.js';
import { TrainingModule } from './training-module.entity.js';
import { ASSIGNABLE_MODULE } from './training-modules.service.js';
import type { AssignModuleRequest, AssignModuleResult } from './training.schemas.js';

const MAX_DUE_DATE_YEARS = 2;

@Injectable()
export class AssignmentsService {
  private readonly mailQueue: JobQueue<{ assignmentId: string }>;

  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
    private readonly mailTransport: MailTransport,
    jobsService: JobsService,
  ) {
    this.mailQueue = jobsService.createQueue({
      name: 'send-assignment',
      handle: ({ assignmentId }) => this.sendAssignment(assignmentId),
    });
  }

  async assignModule(actor: Membership, request: AssignModuleRequest): Promise<AssignModuleResult> {
    const { id: requestId, moduleId, dueDate } = request;
    const userIds = [...new Set(request.userIds)];
    const batch = { requestId, workspaceId: actor.workspaceId, moduleId };
    this.assertDueDateInRange(dueDate);
    return this.manager.transaction(async (manager) => {
      await lockWorkspaceAs(manager, actor);
      await this.assertAssignable(manager, actor.workspaceId, moduleId, userIds);
      const assignedAt = this.clock.getNow();
      // The unique indexes skip both a replayed row and a member who has the module unfinished.
      const result = await manager
        .createQueryBuilder()
        .insert()
        .into(Assignment)
        .values(userIds.map((userId) => ({ ...batch, userId, dueDate, assignedAt })))
        .orIgnore()
        .returning('id')
        .updateEntity(false)
        .execute();
      const payloads = (result.raw as { id: string }[]).map(({ id }) => ({ assignmentId: id }));
      await this.mailQueue.enqueue(manager, ...payloads);

      const assignedCount = await manager.countBy(Assignment, { ...batch, userId: In(userIds) });
      if (assignedCount === 0) {
        throw new InvalidFieldError('userIds', 'already_assigned', `All userIds have ${moduleId} unfinished`);
      }
      return { assignedCount, skippedCount: userIds.length - assignedCount };
    });
  }

  async changeDueDate(workspaceId: string, assignmentId: string, dueDate: string): Promise<void> {
    this.assertDueDateInRange(dueDate);
    await this.manager.transaction(async (manager) => {
      await this.lockUnfinishedAssignment(manager, workspaceId, assignmentId);
      await manager.update(Assignment, { id: assignmentId }, { dueDate });
    });
  }

  async removeAssignment(workspaceId: string, assignmentId: string): Promise<void> {
    await this.manager.transaction(async (manager) => {
      await this.lockUnfinishedAssignment(manager, workspaceId, assignmentId);
      await manager.delete(Assignment, { id: assignmentId });
    });
  }

  /** A complete assignment is the facility's record, so it cannot change. */
  private async lockUnfinishedAssignment(manager: EntityManager, workspaceId: string, id: string): Promise<void> {
    const assignment = await manager.findOne(Assignment, {
      where: { id, workspaceId },
      lock: { mode: 'pessimistic_write' },
    });
    if (!assignment) throw new NotFoundError('Assignment', id);
    if (assignment.completedAt) throw new ConflictError('assignment_complete', `Assignment ${id} is complete`);
  }

  private assertDueDateInRange(dueDate: string): void {
    const today = this.clock.getToday();
    const latestDate = addToDate(today, { years: MAX_DUE_DATE_YEARS });
    if (dueDate < today || dueDate > latestDate) {
      throw new InvalidFieldError('dueDate', 'due_date_out_of_range', `dueDate must be from ${today} to ${latestDate}`);
    }
  }

  private async assertAssignable(manager: EntityManager, workspaceId: string, moduleId: string, userIds: string[]) {
    if (!(await manager.existsBy(TrainingModule, { ...ASSIGNABLE_MODULE, id: moduleId }))) {
      throw new ConflictError('module_not_published', `moduleId ${moduleId} is not a published module`);
    }
    const memberCount = await manager.countBy(Membership, { workspaceId, userId: In(userIds), status: 'active' });
    if (memberCount < userIds.length) {
      throw new InvalidFieldError('userIds', 'assignee_not_member', 'Every one of userIds must be an active member');
    }
  }

  private async sendAssignment(assignmentId: string): Promise<void> {
    const assignment = await createAssignmentsQuery(this.manager)
      .innerJoinAndSelect('assignment.module', 'module')
      .innerJoinAndSelect('assignment.workspace', 'workspace')
      .innerJoinAndSelect('workspace.facility', 'facility')
      .where({ id: assignmentId })
      .andWhere(IS_ACTIVE_ASSIGNEE_SQL)
      .getOne();
    if (!assignment?.user || assignment.user.suspendedAt) return;
    const { email, language } = assignment.user;
    await this.mailTransport.sendMail({ to: email, ...buildAssignmentMail(language, assignment) });
  }
}
