import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { Access, CurrentUser } from '../auth/access.decorators.js';
import { pageQuerySchema, type PageQuery } from '../common/pagination.js';
import { IdParam, Returns, ReturnsNoContent } from '../common/route.decorators.js';
import type { User } from '../users/user.entity.js';
import { AccountsService } from './accounts.service.js';
import {
  accountDecisionSchema,
  claimConfirmationSchema,
  decisionPageSchema,
  licenseVerificationSchema,
  rejectionSchema,
  reportResolutionSchema,
  type AccountDecision,
  type ClaimConfirmation,
  type DecisionPage,
  type LicenseVerification,
  type Rejection,
  type ReportResolution,
} from './decisions.schemas.js';
import { DecisionsService } from './decisions.service.js';
import { ReportCasesService } from './report-cases.service.js';
import { RequestDecisionsService } from './request-decisions.service.js';

@Controller('moderation')
@Access('moderator')
export class DecisionsController {
  constructor(
    private readonly decisionsService: DecisionsService,
    private readonly requestDecisionsService: RequestDecisionsService,
    private readonly reportCasesService: ReportCasesService,
    private readonly accountsService: AccountsService,
  ) {}

  @Get('decisions')
  @Returns(decisionPageSchema)
  listDecisions(@Query({ schema: pageQuerySchema }) query: PageQuery): Promise<DecisionPage> {
    return this.decisionsService.listDecisions(query);
  }

  @Post('claims/:claimId/confirmation')
  @ReturnsNoContent()
  confirmClaim(
    @CurrentUser() user: User,
    @IdParam('claimId') claimId: string,
    @Body({ schema: claimConfirmationSchema }) body: ClaimConfirmation,
  ): Promise<void> {
    return this.requestDecisionsService.confirmClaim(user.id, claimId, body);
  }

  @Post('license-checks/:checkId/verification')
  @ReturnsNoContent()
  verifyLicense(
    @CurrentUser() user: User,
    @IdParam('checkId') checkId: string,
    @Body({ schema: licenseVerificationSchema }) body: LicenseVerification,
  ): Promise<void> {
    return this.requestDecisionsService.verifyLicense(user.id, checkId, body);
  }

  @Post('listing-requests/:requestId/approval')
  @ReturnsNoContent()
  approveListingRequest(@CurrentUser() user: User, @IdParam('requestId') requestId: string): Promise<void> {
    return this.requestDecisionsService.approveListingRequest(user.id, requestId);
  }

  @Post('rejections')
  @ReturnsNoContent()
  rejectRequest(@CurrentUser() user: User, @Body({ schema: rejectionSchema }) body: Rejection): Promise<void> {
    return this.requestDecisionsService.rejectRequest(user.id, body);
  }

  @Post('reports/:reportId/resolution')
  @ReturnsNoContent()
  resolveReport(
    @CurrentUser() user: User,
    @IdParam('reportId') reportId: string,
    @Body({ schema: reportResolutionSchema }) body: ReportResolution,
  ): Promise<void> {
    return this.reportCasesService.resolveReport(user.id, reportId, body.action);
  }

  @Post('accounts/:userId/decisions')
  @ReturnsNoContent()
  decideAccount(
    @CurrentUser() user: User,
    @IdParam('userId') userId: string,
    @Body({ schema: accountDecisionSchema }) body: AccountDecision,
  ): Promise<void> {
    return this.accountsService.decideAccount(user.id, userId, body);
  }
}
