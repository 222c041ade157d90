import { Body, Controller, Get, Post } from '@nestjs/common';
import { Access, CurrentMembership, CurrentUser } from '../auth/access.decorators.js';
import { ContentIdParam, IdParam, Returns } from '../common/route.decorators.js';
import type { Membership } from '../members/membership.entity.js';
import type { User } from '../users/user.entity.js';
import {
  checklistEditRequestSchema,
  checklistHistorySchema,
  checklistProgressListSchema,
  checklistProgressSchema,
  type ChecklistEditRequest,
  type ChecklistHistory,
  type ChecklistProgress,
  type ChecklistProgressList,
} from './checklist.schemas.js';
import { ChecklistService } from './checklist.service.js';

@Controller('workspaces/:workspaceId/checklist')
@Access({ memberRoles: ['owner', 'manager'] })
export class ChecklistController {
  constructor(private readonly checklistService: ChecklistService) {}

  @Get()
  @Returns(checklistProgressListSchema)
  listChecklistProgress(@IdParam('workspaceId') workspaceId: string): Promise<ChecklistProgressList> {
    return this.checklistService.listChecklistProgress(workspaceId);
  }

  @Get(':itemId/edits')
  @Returns(checklistHistorySchema)
  getChecklistHistory(
    @IdParam('workspaceId') workspaceId: string,
    @ContentIdParam('itemId') itemId: string,
  ): Promise<ChecklistHistory> {
    return this.checklistService.getChecklistHistory(workspaceId, itemId);
  }

  @Post(':itemId/edits')
  @Returns(checklistProgressSchema)
  editChecklistItem(
    @CurrentUser() user: User,
    @CurrentMembership() { role }: Membership,
    @IdParam('workspaceId') workspaceId: string,
    @ContentIdParam('itemId') itemId: string,
    @Body({ schema: checklistEditRequestSchema }) body: ChecklistEditRequest,
  ): Promise<ChecklistProgress> {
    return this.checklistService.editChecklistItem(user, { workspaceId, role }, itemId, body);
  }
}
