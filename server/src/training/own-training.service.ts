import { Injectable } from '@nestjs/common';
import { max } from 'date-fns';
import { Any, EntityManager } from 'typeorm';
import { NotFoundError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { correctEditTime, type QueuedEdit } from '../common/queued-edit.js';
import { IS_ACTIVE_ASSIGNEE_SQL, loadAssignmentProgress, createAssignmentsQuery } from './assignment-queries.js';
import { Assignment } from './assignment.entity.js';
import { completeFinishedAssignments } from './complete-assignments.js';
import { LessonCompletion } from './lesson-completion.entity.js';
import { TrainingModule } from './training-module.entity.js';
import { TrainingModulesService } from './training-modules.service.js';
import { TrainingProgressService } from './training-progress.service.js';
import type { AssignmentResponse, OwnTraining } from './training.schemas.js';

interface LessonKey {
  userId: string;
  workspaceId: string;
  assignmentId: string;
  lessonId: string;
}

@Injectable()
export class OwnTrainingService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
    private readonly modulesService: TrainingModulesService,
    private readonly progressService: TrainingProgressService,
  ) {}

  /** Includes the assigned modules' text, draft or retired since, so that the phone can store it in one request. */
  async getOwnTraining(userId: string): Promise<OwnTraining> {
    const rows = await createAssignmentsQuery(this.manager)
      .where({ userId })
      .andWhere(IS_ACTIVE_ASSIGNEE_SQL)
      .orderBy({ 'assignment.dueDate': 'ASC', 'assignment.moduleId': 'ASC', 'assignment.id': 'ASC' })
      .getMany();
    return {
      assignments: await loadAssignmentProgress(this.manager, rows, this.clock.getToday()),
      modules: await this.modulesService.findModules({ id: Any(rows.map(({ moduleId }) => moduleId)) }),
    };
  }

  /** Completions merge: the first one received for a lesson stays, so a replay of `edit` changes nothing. */
  async completeLesson(key: LessonKey, edit: QueuedEdit): Promise<AssignmentResponse> {
    const { userId, workspaceId, assignmentId, lessonId } = key;
    await this.manager.transaction(async (manager) => {
      // Without the lock, two phones that send the last two lessons would each see one lesson left.
      const assignment = await manager.findOne(Assignment, {
        where: { id: assignmentId, workspaceId, userId },
        lock: { mode: 'pessimistic_write' },
      });
      if (!assignment) throw new NotFoundError('Assignment', assignmentId);
      if (assignment.completedAt || (await manager.existsBy(LessonCompletion, { assignmentId, lessonId }))) return;

      const { lessons } = await manager.findOneByOrFail(TrainingModule, { id: assignment.moduleId });
      const lesson = lessons.find(({ id }) => id === lessonId);
      if (!lesson) throw new NotFoundError('Lesson', lessonId);
      const completedAt = max([correctEditTime(edit, this.clock.getNow()), assignment.assignedAt]);
      await manager.insert(LessonCompletion, { assignmentId, lessonId, lessonTitle: lesson.title, completedAt });
      await completeFinishedAssignments(manager, assignmentId);
    });
    return this.progressService.getAssignment(workspaceId, assignmentId);
  }
}
