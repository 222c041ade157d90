import { Body, Controller, Delete, Get, Post, Put, Query } from '@nestjs/common';
import { Access, CurrentUser } from '../auth/access.decorators.js';
import { pageQuerySchema, type PageQuery } from '../common/pagination.js';
import { IdParam, Returns, ReturnsNoContent } from '../common/route.decorators.js';
import type { User } from '../users/user.entity.js';
import { RoomBoardService } from './room-board.service.js';
import { RoomEligibilityService } from './room-eligibility.service.js';
import { RoomPostsService } from './room-posts.service.js';
import {
  createRoomPostRequestSchema,
  roomBoardQuerySchema,
  roomEligibilitySchema,
  roomPostPageSchema,
  roomPostSchema,
  roomTermsSchema,
  type CreateRoomPostRequest,
  type RoomBoardQuery,
  type RoomEligibility,
  type RoomPostPage,
  type RoomPostResponse,
  type RoomTerms,
} from './rooms.schemas.js';

@Controller('room-posts')
@Access('signed_in')
export class RoomsController {
  constructor(
    private readonly boardService: RoomBoardService,
    private readonly eligibilityService: RoomEligibilityService,
    private readonly postsService: RoomPostsService,
  ) {}

  @Get()
  @Returns(roomPostPageSchema)
  listRoomPosts(
    @CurrentUser() user: User,
    @Query({ schema: roomBoardQuerySchema }) query: RoomBoardQuery,
  ): Promise<RoomPostPage> {
    return this.boardService.listOpenPosts(user.id, query);
  }

  @Get('eligibility')
  @Returns(roomEligibilitySchema)
  getRoomEligibility(@CurrentUser() user: User): Promise<RoomEligibility> {
    return this.eligibilityService.getEligibility(user.id);
  }

  @Get('mine')
  @Returns(roomPostPageSchema)
  listOwnRoomPosts(
    @CurrentUser() user: User,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<RoomPostPage> {
    return this.boardService.listOwnPosts(user.id, query);
  }

  @Get('mine/:postId')
  @Returns(roomPostSchema)
  getOwnRoomPost(@CurrentUser() user: User, @IdParam('postId') postId: string): Promise<RoomPostResponse> {
    return this.boardService.getOwnPost(user.id, postId);
  }

  @Post()
  @Returns(roomPostSchema)
  createRoomPost(
    @CurrentUser() user: User,
    @Body({ schema: createRoomPostRequestSchema }) body: CreateRoomPostRequest,
  ): Promise<RoomPostResponse> {
    return this.postsService.createPost(user.id, body);
  }

  @Put(':postId')
  @Returns(roomPostSchema)
  updateRoomPost(
    @CurrentUser() user: User,
    @IdParam('postId') postId: string,
    @Body({ schema: roomTermsSchema }) body: RoomTerms,
  ): Promise<RoomPostResponse> {
    return this.postsService.updatePost(user.id, postId, body);
  }

  @Post(':postId/confirm')
  @Returns(roomPostSchema)
  confirmRoomAvailability(@CurrentUser() user: User, @IdParam('postId') postId: string): Promise<RoomPostResponse> {
    return this.postsService.updatePost(user.id, postId);
  }

  @Post(':postId/close')
  @Returns(roomPostSchema)
  closeRoomPost(@CurrentUser() user: User, @IdParam('postId') postId: string): Promise<RoomPostResponse> {
    return this.postsService.closePost(user.id, postId);
  }

  @Delete(':postId')
  @ReturnsNoContent()
  deleteRoomPost(@CurrentUser() user: User, @IdParam('postId') postId: string): Promise<void> {
    return this.postsService.deletePost(user.id, postId);
  }
}
