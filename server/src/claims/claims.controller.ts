import { Body, Controller, Delete, Get, Post, Query } from '@nestjs/common';
import { Access, CurrentUser } from '../auth/access.decorators.js';
import { pageQuerySchema, type PageQuery } from '../common/pagination.js';
import { IdParam, Returns, ReturnsNoContent, StrictRateLimit } from '../common/route.decorators.js';
import type { User } from '../users/user.entity.js';
import {
  claimRequestSchema,
  claimStateSchema,
  licenseCheckRequestSchema,
  ownClaimPageSchema,
  ownClaimSchema,
  ownLicenseCheckSchema,
  type ClaimRequest,
  type ClaimState,
  type LicenseCheckRequest,
  type OwnClaim,
  type OwnClaimPage,
  type OwnLicenseCheck,
} from './claims.schemas.js';
import { ClaimsService } from './claims.service.js';
import { LicenseChecksService } from './license-checks.service.js';

@Controller()
@Access('signed_in')
export class ClaimsController {
  constructor(
    private readonly claimsService: ClaimsService,
    private readonly licenseChecksService: LicenseChecksService,
  ) {}

  @Post('claims')
  @StrictRateLimit()
  @Returns(ownClaimSchema)
  submitClaim(@CurrentUser() user: User, @Body({ schema: claimRequestSchema }) body: ClaimRequest): Promise<OwnClaim> {
    return this.claimsService.submitClaim(user.id, body);
  }

  @Get('claims')
  @Returns(ownClaimPageSchema)
  listOwnClaims(
    @CurrentUser() user: User,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<OwnClaimPage> {
    return this.claimsService.listOwnClaims(user.id, query);
  }

  @Delete('claims/:claimId')
  @ReturnsNoContent()
  withdrawClaim(@CurrentUser() user: User, @IdParam('claimId') claimId: string): Promise<void> {
    return this.claimsService.withdrawClaim(user.id, claimId);
  }

  @Get('facilities/:facilityId/claim-state')
  @Returns(claimStateSchema)
  getClaimState(@CurrentUser() user: User, @IdParam('facilityId') facilityId: string): Promise<ClaimState> {
    return this.claimsService.getClaimState(user.id, facilityId);
  }

  @Post('license-checks')
  @Returns(ownLicenseCheckSchema)
  requestLicenseCheck(
    @CurrentUser() user: User,
    @Body({ schema: licenseCheckRequestSchema }) body: LicenseCheckRequest,
  ): Promise<OwnLicenseCheck> {
    return this.licenseChecksService.requestLicenseCheck(user.id, body);
  }
}
