import { Controller, Get, Query, type StreamableFile } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import { z } from 'zod';
import { Access, CurrentUser } from '../../auth/access.decorators.js';
import { IdParam, StrictRateLimit } from '../../common/route.decorators.js';
import { languageSchema } from '../../common/schemas.js';
import type { User } from '../../users/user.entity.js';
import { SurveySummaryService } from './survey-summary.service.js';

const surveySummaryQuerySchema = z.object({ language: languageSchema.optional() });

@Controller('workspaces/:workspaceId/survey-summary')
export class SurveySummaryController {
  constructor(private readonly surveySummaryService: SurveySummaryService) {}

  @Get()
  @Access({ memberRoles: ['owner', 'manager'] })
  @StrictRateLimit()
  @ApiResponse({
    status: 200,
    description: 'Success',
    content: { 'application/pdf': { schema: { type: 'string', format: 'binary' } } },
  })
  downloadSurveySummary(
    @CurrentUser() user: User,
    @IdParam('workspaceId') workspaceId: string,
    @Query({ schema: surveySummaryQuerySchema }) query: z.infer<typeof surveySummaryQuerySchema>,
  ): Promise<StreamableFile> {
    return this.surveySummaryService.createSurveySummary(user, workspaceId, query.language ?? user.language);
  }
}
