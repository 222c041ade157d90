import { Controller, Get } from '@nestjs/common';
import { Access, CurrentUser } from '../auth/access.decorators.js';
import { Returns } from '../common/route.decorators.js';
import type { User } from '../users/user.entity.js';
import { ownMembershipListSchema, type OwnMembershipList } from './memberships.schemas.js';
import { MembershipsService } from './memberships.service.js';

@Controller('memberships')
export class MembershipsController {
  constructor(private readonly membershipsService: MembershipsService) {}

  @Get()
  @Access('signed_in')
  @Returns(ownMembershipListSchema)
  listOwnMemberships(@CurrentUser() user: User): Promise<OwnMembershipList> {
    return this.membershipsService.listOwnMemberships(user);
  }
}
