import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { Access, CurrentUser } from '../auth/access.decorators.js';
import { IdParam, Returns } from '../common/route.decorators.js';
import type { User } from '../users/user.entity.js';
import { AccountsService } from './accounts.service.js';
import {
  accountLookupResultSchema,
  caseCountsSchema,
  casePageSchema,
  caseQuerySchema,
  claimCaseSchema,
  licenseCheckCaseSchema,
  listingRequestCaseSchema,
  proofPhotoSchema,
  reportCaseSchema,
  type AccountLookupResult,
  type CaseCounts,
  type CasePage,
  type CaseQuery,
  type ClaimCase,
  type LicenseCheckCase,
  type ListingRequestCase,
  type ProofPhotoResponse,
  type ReportCase,
} from './cases.schemas.js';
import { accountLookupSchema, type AccountLookup } from './decisions.schemas.js';
import { ReportCasesService } from './report-cases.service.js';
import { RequestCasesService } from './request-cases.service.js';
import { ReviewQueueService } from './review-queue.service.js';

@Controller('moderation')
@Access('moderator')
export class CasesController {
  constructor(
    private readonly reviewQueueService: ReviewQueueService,
    private readonly requestCasesService: RequestCasesService,
    private readonly reportCasesService: ReportCasesService,
    private readonly accountsService: AccountsService,
  ) {}

  @Get('case-counts')
  @Returns(caseCountsSchema)
  countReviewCases(): Promise<CaseCounts> {
    return this.reviewQueueService.countCases();
  }

  @Get('cases')
  @Returns(casePageSchema)
  listReviewCases(@Query({ schema: caseQuerySchema }) query: CaseQuery): Promise<CasePage> {
    return this.reviewQueueService.listCases(query);
  }

  @Get('claims/:claimId')
  @Returns(claimCaseSchema)
  getClaimCase(@CurrentUser() user: User, @IdParam('claimId') claimId: string): Promise<ClaimCase> {
    return this.requestCasesService.getClaimCase(user.id, claimId);
  }

  @Get('claims/:claimId/photo')
  @Returns(proofPhotoSchema)
  getProofPhoto(@IdParam('claimId') claimId: string): Promise<ProofPhotoResponse> {
    return this.requestCasesService.getProofPhoto(claimId);
  }

  @Get('license-checks/:checkId')
  @Returns(licenseCheckCaseSchema)
  getLicenseCheckCase(@CurrentUser() user: User, @IdParam('checkId') checkId: string): Promise<LicenseCheckCase> {
    return this.requestCasesService.getLicenseCheckCase(user.id, checkId);
  }

  @Get('listing-requests/:requestId')
  @Returns(listingRequestCaseSchema)
  getListingRequestCase(
    @CurrentUser() user: User,
    @IdParam('requestId') requestId: string,
  ): Promise<ListingRequestCase> {
    return this.requestCasesService.getListingRequestCase(user.id, requestId);
  }

  @Get('reports/:reportId')
  @Returns(reportCaseSchema)
  getReportCase(@CurrentUser() user: User, @IdParam('reportId') reportId: string): Promise<ReportCase> {
    return this.reportCasesService.getReportCase(user.id, reportId);
  }

  /** A POST keeps the address out of URLs, which proxies log. */
  @Post('account-lookup')
  @Returns(accountLookupResultSchema)
  lookUpAccount(@Body({ schema: accountLookupSchema }) body: AccountLookup): Promise<AccountLookupResult> {
    return this.accountsService.lookUpAccount(body.email);
  }
}
