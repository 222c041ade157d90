import { Body, Controller, Get, Put } from '@nestjs/common';
import { Access, CurrentUser } from '../auth/access.decorators.js';
import { queuedEditSchema, type QueuedEdit } from '../common/queued-edit.js';
import { ContentIdParam, IdParam, Returns } from '../common/route.decorators.js';
import { MEMBER_ROLES } from '../members/membership.entity.js';
import type { User } from '../users/user.entity.js';
import { OwnTrainingService } from './own-training.service.js';
import { assignmentSchema, ownTrainingSchema, type AssignmentResponse, type OwnTraining } from './training.schemas.js';

@Controller()
export class OwnTrainingController {
  constructor(private readonly ownTrainingService: OwnTrainingService) {}

  @Get('own-training')
  @Access('signed_in')
  @Returns(ownTrainingSchema)
  getOwnTraining(@CurrentUser() user: User): Promise<OwnTraining> {
    return this.ownTrainingService.getOwnTraining(user.id);
  }

  @Put('workspaces/:workspaceId/assignments/:assignmentId/completed-lessons/:lessonId')
  @Access({ memberRoles: [...MEMBER_ROLES] })
  @Returns(assignmentSchema)
  completeLesson(
    @CurrentUser() user: User,
    @IdParam('workspaceId') workspaceId: string,
    @IdParam('assignmentId') assignmentId: string,
    @ContentIdParam('lessonId') lessonId: string,
    @Body({ schema: queuedEditSchema }) body: QueuedEdit,
  ): Promise<AssignmentResponse> {
    return this.ownTrainingService.completeLesson({ userId: user.id, workspaceId, assignmentId, lessonId }, body);
  }
}
