import { Controller, Delete, Get, Post } from '@nestjs/common';
import { Access, CurrentUser } from '../auth/access.decorators.js';
import { Returns, ReturnsNoContent, StrictRateLimit } from '../common/route.decorators.js';
import type { User } from '../users/user.entity.js';
import { accountExportSchema, deletionPlanSchema, type AccountExport, type DeletionPlan } from './account.schemas.js';
import { DeletionService } from './deletion.service.js';
import { ExportService } from './export.service.js';

@Controller('account')
export class AccountController {
  constructor(
    private readonly deletionService: DeletionService,
    private readonly exportService: ExportService,
  ) {}

  @Get('export')
  @Access('any_session')
  @StrictRateLimit()
  @Returns(accountExportSchema)
  exportAccount(@CurrentUser() user: User): Promise<AccountExport> {
    return this.exportService.exportAccount(user);
  }

  @Get('deletion')
  @Access('any_session')
  @Returns(deletionPlanSchema)
  getDeletionPlan(@CurrentUser() user: User): Promise<DeletionPlan> {
    return this.deletionService.getDeletionPlan(user.id);
  }

  @Post('deletion')
  @Access('signed_in')
  @ReturnsNoContent()
  requestDeletion(@CurrentUser() user: User): Promise<void> {
    return this.deletionService.requestDeletion(user);
  }

  @Delete('deletion')
  @Access('any_session')
  @ReturnsNoContent()
  cancelDeletion(@CurrentUser() user: User): Promise<void> {
    return this.deletionService.cancelDeletion(user.id);
  }
}
