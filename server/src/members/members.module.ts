import { Module } from '@nestjs/common';
import { InvitesService } from './invites.service.js';
import { MembersController } from './members.controller.js';
import { MembersService } from './members.service.js';
import { MembershipsController } from './memberships.controller.js';
import { MembershipsService } from './memberships.service.js';

@Module({
  controllers: [MembersController, MembershipsController],
  providers: [InvitesService, MembersService, MembershipsService],
})
export class MembersModule {}
