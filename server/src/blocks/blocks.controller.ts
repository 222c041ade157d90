import { Controller, Delete, Get, Put, Query } from '@nestjs/common';
import { Access, CurrentUser } from '../auth/access.decorators.js';
import { pageQuerySchema, type PageQuery } from '../common/pagination.js';
import { IdParam, Returns, ReturnsNoContent } from '../common/route.decorators.js';
import type { User } from '../users/user.entity.js';
import { blockedUserPageSchema, type BlockedUserPage } from './blocks.schemas.js';
import { BlocksService } from './blocks.service.js';

@Controller('blocks')
@Access('signed_in')
export class BlocksController {
  constructor(private readonly blocksService: BlocksService) {}

  @Get()
  @Returns(blockedUserPageSchema)
  listBlockedUsers(
    @CurrentUser() user: User,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<BlockedUserPage> {
    return this.blocksService.listBlockedUsers(user.id, query);
  }

  @Put(':userId')
  @ReturnsNoContent()
  blockUser(@CurrentUser() user: User, @IdParam('userId') blockedId: string): Promise<void> {
    return this.blocksService.blockUser(user.id, blockedId);
  }

  @Delete(':userId')
  @ReturnsNoContent()
  unblockUser(@CurrentUser() user: User, @IdParam('userId') blockedId: string): Promise<void> {
    return this.blocksService.unblockUser(user.id, blockedId);
  }
}
