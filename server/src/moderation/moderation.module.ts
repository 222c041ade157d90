import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { AccountsService } from './accounts.service.js';
import { CasesController } from './cases.controller.js';
import { DecisionsController } from './decisions.controller.js';
import { DecisionsService } from './decisions.service.js';
import { ListingGrantsController } from './listing-grants.controller.js';
import { ListingGrantsService } from './listing-grants.service.js';
import { ReportCasesService } from './report-cases.service.js';
import { ReportSubmissionController } from './report-submission.controller.js';
import { ReportSubmissionService } from './report-submission.service.js';
import { RequestCasesService } from './request-cases.service.js';
import { RequestDecisionsService } from './request-decisions.service.js';
import { ReviewQueueService } from './review-queue.service.js';

@Module({
  imports: [AuthModule],
  controllers: [CasesController, DecisionsController, ListingGrantsController, ReportSubmissionController],
  providers: [
    AccountsService,
    DecisionsService,
    ListingGrantsService,
    ReportCasesService,
    ReportSubmissionService,
    RequestCasesService,
    RequestDecisionsService,
    ReviewQueueService,
  ],
})
export class ModerationModule {}
