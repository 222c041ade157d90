import { Module } from '@nestjs/common';
import { RoomBoardService } from './room-board.service.js';
import { RoomEligibilityService } from './room-eligibility.service.js';
import { RoomPostsService } from './room-posts.service.js';
import { RoomsController } from './rooms.controller.js';

@Module({ controllers: [RoomsController], providers: [RoomBoardService, RoomEligibilityService, RoomPostsService] })
export class RoomsModule {}
