import { Body, Controller, Delete, Post } from '@nestjs/common';
import { Access, CurrentMembership, CurrentUser } from '../auth/access.decorators.js';
import { IdParam, ReturnsNoContent } from '../common/route.decorators.js';
import { MEMBER_ROLES, type Membership } from '../members/membership.entity.js';
import type { User } from '../users/user.entity.js';
import { MemberRemovalService } from './member-removal.service.js';
import { ownershipTransferSchema, type OwnershipTransfer } from './ownership.schemas.js';
import { TransfersService } from './transfers.service.js';

@Controller('workspaces/:workspaceId')
export class OwnershipController {
  constructor(
    private readonly transfersService: TransfersService,
    private readonly memberRemovalService: MemberRemovalService,
  ) {}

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

  @Delete('members/:membershipId')
  @Access({ memberRoles: ['owner'] })
  @ReturnsNoContent()
  revokeMember(
    @IdParam('workspaceId') _workspaceId: string,
    @IdParam('membershipId') membershipId: string,
    @CurrentMembership() actor: Membership,
  ): Promise<void> {
    return this.memberRemovalService.removeMember(actor, membershipId);
  }

  @Delete('own-membership')
  @Access({ memberRoles: [...MEMBER_ROLES] })
  @ReturnsNoContent()
  leaveWorkspace(@IdParam('workspaceId') _workspaceId: string, @CurrentMembership() actor: Membership): Promise<void> {
    return this.memberRemovalService.removeMember(actor, actor.id);
  }
}
