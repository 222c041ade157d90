import { Body, Controller, Post } from '@nestjs/common';
import { Access, CurrentMembership } from '../auth/access.decorators.js';
import { IdParam, ReturnsNoContent } from '../common/route.decorators.js';
import type { Membership } from '../members/membership.entity.js';
import { ownershipTransferSchema, type OwnershipTransfer } from './ownership.schemas.js';
import { TransfersService } from './transfers.service.js';

@Controller('workspaces/:workspaceId')
export class OwnershipController {
  constructor(private readonly transfersService: TransfersService) {}

  @Post('ownership-transfer')
  @Access({ memberRoles: ['owner'] })
  @ReturnsNoContent()
  transferOwnership(
    @IdParam('workspaceId') workspaceId: string,
    @CurrentMembership() membership: Membership,
    @Body({ schema: ownershipTransferSchema }) body: OwnershipTransfer,
  ): Promise<void> {
    return this.transfersService.transferOwnership(workspaceId, membership.id, body.membershipId);
  }
}
