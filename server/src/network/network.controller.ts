import { Body, Controller, Delete, Get, Post, Query } from '@nestjs/common';
import { Access, CurrentUser } from '../auth/access.decorators.js';
import { IdParam, Returns, ReturnsNoContent, StrictRateLimit } from '../common/route.decorators.js';
import type { User } from '../users/user.entity.js';
import {
  createNetworkPostRequestSchema,
  networkPostPageSchema,
  networkPostsQuerySchema,
  type CreateNetworkPostRequest,
  type NetworkPostPage,
  type NetworkPostsQuery,
} from './network.schemas.js';
import { NetworkService } from './network.service.js';

@Controller()
export class NetworkController {
  constructor(private readonly networkService: NetworkService) {}

  @Get('network-posts')
  @Access('signed_in')
  @Returns(networkPostPageSchema)
  listNetworkPosts(
    @CurrentUser() user: User,
    @Query({ schema: networkPostsQuerySchema }) query: NetworkPostsQuery,
  ): Promise<NetworkPostPage> {
    return this.networkService.listPosts(user.id, query);
  }

  @Post('workspaces/:workspaceId/network-posts')
  @Access({ memberRoles: ['owner'] })
  @StrictRateLimit()
  @ReturnsNoContent()
  createNetworkPost(
    @CurrentUser() user: User,
    @IdParam('workspaceId') workspaceId: string,
    @Body({ schema: createNetworkPostRequestSchema }) body: CreateNetworkPostRequest,
  ): Promise<void> {
    return this.networkService.createPost(user.id, workspaceId, body);
  }

  @Delete('network-posts/:postId')
  @Access('signed_in')
  @ReturnsNoContent()
  deleteNetworkPost(@CurrentUser() user: User, @IdParam('postId') postId: string): Promise<void> {
    return this.networkService.deletePost(user.id, postId);
  }
}
