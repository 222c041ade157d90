import { Body, Controller, Post } from '@nestjs/common';
import { Access, CurrentMembership, CurrentUser } from '../auth/access.decorators.js';
import { IdParam, ReturnsNoContent } from '../common/route.decorators.js';
import type { Membership } from '../members/membership.entity.js';
import type { User } from '../users/user.entity.js';
import { ownershipTransferSchema, type OwnershipTransfer } from './ownership.schemas.js';
import { TransfersService } from './transfers.service.js';

@Controller('workspaces/:workspaceId')
export class OwnershipController {
  constructor(private readonly transfersService: TransfersService) {}

  @Post('ownership-transfer')
  @Access({ memberRoles: ['owner'] })
  @ReturnsNoContent()
  transferOwnership(
    @IdParam('workspaceId') _workspaceId: string,
    @CurrentUser() user: User,
    @CurrentMembership() membership: Membership,
    @Body({ schema: ownershipTransferSchema }) body: OwnershipTransfer,
  ): Promise<void> {
    return this.transfersService.transferOwnership(user.id, membership, body.membershipId);
  }
}
