import { Body, Controller, Post } from '@nestjs/common';
import { Access, CurrentUser } from '../auth/access.decorators.js';
import { ReturnsNoContent, StrictRateLimit } from '../common/route.decorators.js';
import type { User } from '../users/user.entity.js';
import { submitReportRequestSchema, type SubmitReportRequest } from './report-submission.schemas.js';
import { ReportSubmissionService } from './report-submission.service.js';

@Controller('reports')
@Access('signed_in')
export class ReportSubmissionController {
  constructor(private readonly submissionService: ReportSubmissionService) {}

  @Post()
  @StrictRateLimit()
  @ReturnsNoContent()
  submitReport(
    @CurrentUser() user: User,
    @Body({ schema: submitReportRequestSchema }) body: SubmitReportRequest,
  ): Promise<void> {
    return this.submissionService.submitReport(user, body);
  }
}
