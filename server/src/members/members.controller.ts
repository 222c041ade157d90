import { Body, Controller, Delete, Get, Post } from '@nestjs/common';
import { Access, CurrentMembership } from '../auth/access.decorators.js';
import { IdParam, Returns, ReturnsNoContent, StrictRateLimit } from '../common/route.decorators.js';
import { InvitesService } from './invites.service.js';
import { inviteRequestSchema, memberListSchema, type InviteRequest, type MemberList } from './members.schemas.js';
import { MembersService } from './members.service.js';
import type { Membership } from './membership.entity.js';

@Controller('workspaces/:workspaceId')
@Access({ memberRoles: ['owner', 'manager'] })
export class MembersController {
  constructor(
    private readonly membersService: MembersService,
    private readonly invitesService: InvitesService,
  ) {}

  @Get('members')
  @Returns(memberListSchema)
  listMembers(
    @IdParam('workspaceId') _workspaceId: string,
    @CurrentMembership() actor: Membership,
  ): Promise<MemberList> {
    return this.membersService.listMembers(actor);
  }

  @Post('invites')
  @StrictRateLimit()
  @ReturnsNoContent()
  inviteMember(
    @IdParam('workspaceId') _workspaceId: string,
    @CurrentMembership() actor: Membership,
    @Body({ schema: inviteRequestSchema }) body: InviteRequest,
  ): Promise<void> {
    return this.invitesService.inviteMember(actor, body);
  }

  @Post('invites/:inviteId/resend')
  @StrictRateLimit()
  @ReturnsNoContent()
  resendInvite(
    @IdParam('workspaceId') _workspaceId: string,
    @IdParam('inviteId') inviteId: string,
    @CurrentMembership() actor: Membership,
  ): Promise<void> {
    return this.invitesService.resendInvite(actor, inviteId);
  }

  @Delete('invites/:inviteId')
  @ReturnsNoContent()
  cancelInvite(
    @IdParam('workspaceId') _workspaceId: string,
    @IdParam('inviteId') inviteId: string,
    @CurrentMembership() actor: Membership,
  ): Promise<void> {
    return this.invitesService.cancelInvite(actor, inviteId);
  }
}
