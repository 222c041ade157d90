import { Body, Controller, Delete, Get, Patch, Post, Query } from '@nestjs/common';
import { Access, CurrentMembership } from '../auth/access.decorators.js';
import { IdParam, Returns, ReturnsNoContent, StrictRateLimit } from '../common/route.decorators.js';
import type { Membership } from '../members/membership.entity.js';
import { AssignmentsService } from './assignments.service.js';
import { TrainingModulesService } from './training-modules.service.js';
import { TrainingProgressService } from './training-progress.service.js';
import {
  assignmentCountsSchema,
  assignmentPageSchema,
  assignmentQuerySchema,
  assignmentSchema,
  assignModuleRequestSchema,
  assignModuleResultSchema,
  dueDateUpdateSchema,
  trainingModuleListSchema,
  type AssignmentCounts,
  type AssignmentPage,
  type AssignmentQuery,
  type AssignmentResponse,
  type AssignModuleRequest,
  type AssignModuleResult,
  type DueDateUpdate,
  type TrainingModuleList,
} from './training.schemas.js';

@Controller('workspaces/:workspaceId')
@Access({ memberRoles: ['owner', 'manager'] })
export class TrainingAdminController {
  constructor(
    private readonly assignmentsService: AssignmentsService,
    private readonly modulesService: TrainingModulesService,
    private readonly progressService: TrainingProgressService,
  ) {}

  @Get('training-modules')
  @Returns(trainingModuleListSchema)
  listTrainingModules(@IdParam('workspaceId') _workspaceId: string): Promise<TrainingModuleList> {
    return this.modulesService.listAssignableModules();
  }

  @Get('assignment-counts')
  @Returns(assignmentCountsSchema)
  countAssignments(@IdParam('workspaceId') workspaceId: string): Promise<AssignmentCounts> {
    return this.progressService.countAssignments(workspaceId);
  }

  @Get('assignments')
  @Returns(assignmentPageSchema)
  listAssignments(
    @IdParam('workspaceId') workspaceId: string,
    @Query({ schema: assignmentQuerySchema }) query: AssignmentQuery,
  ): Promise<AssignmentPage> {
    return this.progressService.listAssignments(workspaceId, query);
  }

  @Post('assignments')
  @StrictRateLimit()
  @Returns(assignModuleResultSchema)
  assignModule(
    @IdParam('workspaceId') _workspaceId: string,
    @CurrentMembership() actor: Membership,
    @Body({ schema: assignModuleRequestSchema }) body: AssignModuleRequest,
  ): Promise<AssignModuleResult> {
    return this.assignmentsService.assignModule(actor, body);
  }

  @Get('assignments/:assignmentId')
  @Returns(assignmentSchema)
  getAssignment(
    @IdParam('workspaceId') workspaceId: string,
    @IdParam('assignmentId') assignmentId: string,
  ): Promise<AssignmentResponse> {
    return this.progressService.getAssignment(workspaceId, assignmentId);
  }

  @Patch('assignments/:assignmentId')
  @ReturnsNoContent()
  changeAssignmentDueDate(
    @IdParam('workspaceId') workspaceId: string,
    @IdParam('assignmentId') assignmentId: string,
    @Body({ schema: dueDateUpdateSchema }) body: DueDateUpdate,
  ): Promise<void> {
    return this.assignmentsService.changeDueDate(workspaceId, assignmentId, body.dueDate);
  }

  @Delete('assignments/:assignmentId')
  @ReturnsNoContent()
  removeAssignment(
    @IdParam('workspaceId') workspaceId: string,
    @IdParam('assignmentId') assignmentId: string,
  ): Promise<void> {
    return this.assignmentsService.removeAssignment(workspaceId, assignmentId);
  }
}
